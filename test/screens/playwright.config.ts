import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: __dirname,
    projects: [
        { name: 'light-en' },
        { name: 'dark-ar', use: { locale: 'ar', colorScheme: 'dark' } },
        {
            name: 'small-de',
            use: {
                locale: 'de-DE',
                viewport: { width: 320, height: 568 },
                safeAreaInsets: { top: 20, bottom: 0 },
            },
        },
    ],
});
