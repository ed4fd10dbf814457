import { execFileSync } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting any server or opening a browser. */
export const EXPO_ENVIRONMENT = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
};

/** Returns the standard output. */
export function runExpo(...cliArguments: string[]): string {
    return execFileSync(process.execPath, [EXPO_CLI, ...cliArguments], {
        env: EXPO_ENVIRONMENT,
        encoding: 'utf8',
        maxBuffer: 2 ** 26,
    });
}
