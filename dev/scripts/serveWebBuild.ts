import sirv from 'sirv';
import { listenOnLoopback } from '../server/listenOnLoopback';
import { runExpo } from './expoCli';

const [port] = process.argv.slice(2).map(Number);
runExpo('export', '--platform', 'web', '--output-dir', 'dist', 'dev');
void listenOnLoopback(sirv('dev/dist'), port);
