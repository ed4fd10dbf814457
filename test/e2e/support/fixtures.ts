import { test as base, expect } from '@playwright/test';
import { handleStandInRequest } from '../../../dev/server/handleStandInRequest';
import { listenOnLoopback } from '../../../dev/server/listenOnLoopback';
import { AppDriver } from './AppDriver';

export { expect };

/** Each test has its own stand-in server, which it may stop, and fails on a console error. */
export const test = base.extend<{ app: AppDriver }>({
    app: async ({ page, locale }, runTest) => {
        const server = await listenOnLoopback(handleStandInRequest);
        const app = new AppDriver(page, server, locale.slice(0, 2));
        await runTest(app);
        server.stop();
        expect(app.consoleErrors).toEqual([]);
    },
});
