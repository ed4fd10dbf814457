import sirv from 'sirv';
import { listenOnLoopback } from '../server/listenOnLoopback';
import { runExpo } from './expoCli';

const [port] = process.argv.slice(2).map(Number);
runExpo('export', 'dev', '--platform', 'web', '--output-dir', 'dist');
void listenOnLoopback(sirv('dev/dist'), port);
