import { expect, test } from './support/fixtures';
import { SUMMIT, TRAILHEAD } from './support/sampleHike';

const ELSEWHERE = { lat: 46.4, lon: 13.8, zoom: 13 };

test.beforeEach(({ app }) => app.startWithSample({}));

async function downloadSampleRegion(app) {
    await app.openSampleTrack();
    await app.tap('tracks.downloadMap');
    await app.map.waitUntilIdle();
    await app.tap('common.continue');
    await app.tap('regions.download');
    await expect(app.getText('regions.state.complete')).toBeVisible({ timeout: 120_000 });
}

async function reloadWithoutServer(app) {
    app.server.stop();
    await app.updatePhone({ isOnline: false });
    await app.page.reload();
    await app.map.waitUntilIdle();
}

async function measureBlankFractionAt(app, camera) {
    await app.map.jumpTo(camera);
    return app.map.measureBlankFraction();
}

test('check 7: a downloaded region draws at its zoom levels in flight mode', async ({ app }) => {
    await downloadSampleRegion(app);
    await reloadWithoutServer(app);
    for (const camera of [
        { ...SUMMIT, zoom: 13 },
        { ...TRAILHEAD, zoom: 14 },
        { ...SUMMIT, zoom: 15 },
        { lat: 45.454, lon: 14.029, zoom: 15 },
    ]) {
        expect(await measureBlankFractionAt(app, camera)).toBeLessThan(0.001);
        // An enlarged tile of a lower level would also hide the grid, but it would be blurred.
        expect(await app.map.measureSharpness()).toBeGreaterThan(0.01);
    }
    expect(await measureBlankFractionAt(app, { lat: 48, lon: 2, zoom: 13 })).toBeGreaterThan(0.8);
});

test('check 8: Clear cache removes browsed tiles and keeps the region', async ({ app }) => {
    expect(await measureBlankFractionAt(app, ELSEWHERE)).toBeLessThan(0.001);
    await downloadSampleRegion(app);
    await app.openTab('settings.title');
    await app.dragSlider('settings.cacheSize', -0.02);
    await expect(app.page.getByText(/^250\sMB$/)).toBeVisible();
    await app.tap('settings.clearCache');
    await app.tap('common.clear');
    await expect(
        app.page.getByText(/Browsed maps use 0\sMB\. Saved areas use [1-9]/),
    ).toBeVisible();
    await reloadWithoutServer(app);
    expect(await measureBlankFractionAt(app, ELSEWHERE)).toBeGreaterThan(0.8);
    expect(await measureBlankFractionAt(app, { ...SUMMIT, zoom: 15 })).toBeLessThan(0.001);
});

test('a frame of too many tiles is refused until the maximum zoom is lowered', async ({ app }) => {
    await app.openTab('tabs.offline');
    await app.tap('regions.add');
    await app.map.waitUntilIdle();
    await app.map.jumpTo({ ...SUMMIT, zoom: 6 });
    await expect(app.page.getByRole('alert')).toContainText('at most 100,000 tiles');
    await expect(app.getByRole('button', 'common.continue')).toBeDisabled();
    await app.dragSlider('regions.maxZoom', 0.4);
    await expect(app.getByRole('button', 'common.continue')).toBeEnabled();
});

test('Outdoors needs a key, and a rejected key falls back to the default style', async ({
    app,
}) => {
    await app.tap('layers.title');
    await expect(app.getByRole('radio', 'layers.style.outdoors')).toBeDisabled();
    await app.tapRow('layers.addKey');
    await expect(app.getByRole('textbox', 'settings.outdoorsKey')).toBeInViewport();
    await app.fillField('settings.outdoorsKey', 'wrong');
    await app.openTab('map.title');
    await app.tap('layers.title');
    await app.getByRole('radio', 'layers.style.outdoors').click();
    await expect(app.getText('layers.fallback.keyRejected')).toBeVisible();
    await expect(app.page.getByRole('link', { name: '© BKG' })).toBeVisible();
});

test('where the default style has no detail, another one is offered', async ({ app }) => {
    await app.map.jumpTo({ lat: 27.9, lon: 86.8, zoom: 14 });
    await app.tap('notice.showContours');
    await expect(app.page.getByRole('link', { name: '© OpenTopoMap-R' })).toBeVisible();
});
