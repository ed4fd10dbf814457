import { defineConfig } from '@playwright/test';
import which from 'which';

const WEB_BUILD_PORT = 8083;
/** `APP_URL` points the tests at a server that already runs, such as that of `npm run dev`. */
const APP_URL = process.env.APP_URL;

function findChromium() {
    const path =
        process.env.CHROMIUM_PATH ??
        ['chromium', 'chromium-browser', 'google-chrome']
            .map((name) => which.sync(name, { nothrow: true }))
            .find(Boolean);
    if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
    return path;
}

export default defineConfig({
    testDir: `${__dirname}/test/e2e`,
    outputDir: `${__dirname}/build/test-results`,
    fullyParallel: true,
    forbidOnly: true,
    // The map is rendered in software, which takes a core per browser.
    workers: '50%',
    // Long presses depend on real time, which a saturated machine distorts. A retry is reported.
    retries: 2,
    timeout: 400_000,
    expect: { timeout: 60_000 },
    reporter: 'list',
    use: {
        baseURL: APP_URL || `http://127.0.0.1:${WEB_BUILD_PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Zagreb',
        actionTimeout: 60_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: APP_URL
        ? undefined
        : {
              command: `npx tsx dev/scripts/serveWebBuild.ts ${WEB_BUILD_PORT}`,
              cwd: __dirname,
              port: WEB_BUILD_PORT,
              timeout: 600_000,
          },
});
