import { test as base } from '../e2e/support/fixtures';

export { expect } from '../e2e/support/fixtures';

/** Screens are captured with the status bar and the home indicator of a phone of their size. */
export const test = base.extend({
    safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
    page: async ({ page, safeAreaInsets }, runTest) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
        await runTest(page);
    },
});
