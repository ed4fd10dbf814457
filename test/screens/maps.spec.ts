import { captureScreen } from './captureScreen';
import { expect, test } from './fixtures';

test('styles and offline areas', async ({ app }) => {
    await app.startWithSample({});
    await app.tap('layers.title');
    await captureScreen(app, 'maps-01-layers');
    await app.closeSheet();
    for (const style of ['contours', 'satellite', 'relief', 'street']) {
        await app.tap('layers.title');
        await app.getByRole('radio', `layers.style.${style}`).click();
        await captureScreen(app, `maps-02-${style}`);
    }
    await app.openSampleTrack();
    await app.tap('tracks.downloadMap');
    await captureScreen(app, 'maps-03-style-forbidden');
    await app.tap('regions.useDefaultStyle');
    await captureScreen(app, 'maps-04-frame');
    await app.tap('common.continue');
    await captureScreen(app, 'maps-04-name');
    await app.tap('regions.download');
    await expect(app.getText('regions.state.downloading')).toBeVisible();
    await app.page.waitForTimeout(3000);
    await app.updatePhone({ isOnline: false });
    await captureScreen(app, 'maps-05-waiting');
    await app.updatePhone({ isOnline: true, isDiskFull: true });
    await captureScreen(app, 'maps-06-failed');
    await app.updatePhone({ isDiskFull: false });
    await app.tap('common.retry');
    await expect(app.getText('regions.state.complete')).toBeVisible({ timeout: 120_000 });
    await captureScreen(app, 'maps-07-complete');
});

test('an area with too many tiles', async ({ app }) => {
    await app.startEmpty({});
    await app.map.jumpTo({ lat: 47, lon: 10, zoom: 5 });
    await app.openTab('tabs.offline');
    await app.tap('regions.add');
    await expect(app.page.getByRole('alert')).toBeVisible();
    await captureScreen(app, 'maps-08-too-large');
});

test('menu, tools and planner', async ({ app }) => {
    await app.startWithSample({});
    await app.tap('map.menu');
    await captureScreen(app, 'plan-01-menu');
    await app.closeSheet();
    await app.tap('tools.title');
    await captureScreen(app, 'plan-02-tools');
    await app.tapRow('planner.title.plan');
    await captureScreen(app, 'plan-03-empty');
    const { width, height } = app.page.viewportSize();
    const fractions = [
        [0.15, 0.55],
        [0.35, 0.3],
        [0.65, 0.45],
        [0.85, 0.25],
    ];
    const points = fractions.map(([x, y]) => ({ x: x * width, y: y * height }));
    await app.map.clickPoints(points);
    await captureScreen(app, 'plan-04-vertices');
    await app.tap('planner.profile');
    await captureScreen(app, 'plan-05-profile');
    await app.tap('planner.save');
    await captureScreen(app, 'plan-06-name');
    await app.closeSheet();
    await app.tap('common.back');
    await captureScreen(app, 'plan-07-discard');
    await app.tap('common.discard');
    await app.openTool('planner.title.measure');
    await app.map.waitUntilIdle();
    await app.map.clickPoints(points);
    await captureScreen(app, 'plan-08-measure');
});
