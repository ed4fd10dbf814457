import { spawn } from 'node:child_process';
import { handleStandInRequest } from '../server/handleStandInRequest';
import { listenOnLoopback } from '../server/listenOnLoopback';
import { STAND_IN_SERVER_PORT } from '../server/standInAddress';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expoCli';

async function startDevServers(): Promise<void> {
    await listenOnLoopback(handleStandInRequest, STAND_IN_SERVER_PORT);
    const metro = spawn(
        process.execPath,
        [EXPO_CLI, 'start', 'dev', '--web', '--localhost', '--port', '8081'],
        { env: EXPO_ENVIRONMENT, stdio: 'inherit' },
    );
    metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
        process.on(signal, () => metro.kill(signal));
}

void startDevServers();
