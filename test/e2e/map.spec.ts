import { expect, test } from './support/fixtures';
import { SUMMIT } from './support/sampleHike';

const LONG_PRESS_MS = 900;

test.beforeEach(({ app }) => app.startWithSample());

test('the camera and the style are remembered', async ({ app }) => {
    await app.map.jumpTo({ lat: 46.4, lon: 13.8, zoom: 11 });
    await app.tap('layers.title');
    await app.getByRole('radio', 'layers.style.street').click();
    await app.map.waitUntilIdle();
    await app.page.reload();
    await app.map.waitUntilIdle();
    expect(await app.map.getCamera()).toMatchObject({
        lat: expect.closeTo(46.4),
        lon: expect.closeTo(13.8),
        zoom: 11,
    });
    await expect(
        app.page.getByRole('link', { name: '© OpenStreetMap contributors' }),
    ).toBeVisible();
});

test('two fingers rotate the map and the north button resets it', async ({ app }) => {
    const session = await app.page.context().newCDPSession(app.page);
    for (let angleDeg = 0; angleDeg <= 60; angleDeg += 10) {
        const [x, y] = [Math.cos, Math.sin].map(
            (evaluate) => 80 * evaluate((angleDeg * Math.PI) / 180),
        );
        const touchPoints = [
            { x: 195 + x, y: 500 + y },
            { x: 195 - x, y: 500 - y },
        ];
        await session.send('Input.dispatchTouchEvent', {
            type: angleDeg === 0 ? 'touchStart' : 'touchMove',
            touchPoints,
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await app.map.waitUntilIdle();
    expect(Math.abs((await app.map.getCamera()).bearingDeg)).toBeGreaterThan(20);
    await app.tap('map.north');
    await expect(app.getByRole('button', 'map.north')).toBeHidden();
});

test('follow-me keeps the screen on until the map is panned', async ({ app }) => {
    await app.tap('map.followMe');
    await app.advanceTime(1);
    await app.map.waitUntilIdle();
    expect((await app.getPhoneState()).screenLockTags).toEqual(['map']);
    await app.map.drag({ x: 100, y: 500 }, { x: 250, y: 550 });
    await expect(app.getByRole('button', 'map.followMe')).toBeVisible();
    expect((await app.getPhoneState()).screenLockTags).toEqual([]);
});

test('a long press adds a waypoint that gets its height', async ({ app }) => {
    await app.page.mouse.click(195, 180, { delay: LONG_PRESS_MS });
    await expect(app.getByRole('radiogroup', 'waypoint.symbol').getByRole('radio')).toHaveCount(32);
    await expect(app.getByRole('radiogroup', 'common.colour').getByRole('radio')).toHaveCount(16);
    await app.getByRole('radio', 'symbol.spring').click();
    await app.tap('common.save');
    await expect(app.page.getByRole('dialog', { name: 'Spring' })).toContainText(
        /\d{3}\sm · .45\.4/,
    );
});

test('a long press and drag moves a waypoint and not the map', async ({ app }) => {
    const cameraBefore = await app.map.getCamera();
    const point = await app.map.getScreenPoint(SUMMIT);
    const target = await app.map.getScreenPoint({ lat: 45.4655, lon: 14.0255 });
    await app.map.drag(point, target, { holdMs: LONG_PRESS_MS });
    await app.map.waitUntilIdle();
    expect(await app.map.getCamera()).toEqual(cameraBefore);
    await app.openTab('tabs.waypoints');
    await expect(
        app.page.getByRole('button', { name: /Žbevnica summit.*45\.465\d\d, 14\.025\d\d/ }),
    ).toBeVisible();
});

test('a tap on a marker opens its waypoint', async ({ app }) => {
    await app.map.clickPoints([await app.map.getScreenPoint(SUMMIT)]);
    await expect(app.sheet).toContainText('Žbevnica summit');
});

test('coordinates out of range show an inline error, and valid ones add a waypoint', async ({
    app,
}) => {
    await app.openTool('coordinates.title');
    await app.fillField('coordinates.label', '45.5, 190');
    await app.tap('common.continue');
    await expect(app.getText('coordinates.problem.longitudeRange')).toBeVisible();
    await app.fillField('coordinates.label', '45°30’N 14°15’E');
    await app.updatePhone({ isOnline: false });
    await app.tap('common.continue');
    await app.tap('common.save');
    await expect(app.sheet).toContainText(/45\.50000, 14\.25000.*Elevation: No connection/);
});

test('a location shared offline opens as a pin at a cold start', async ({ app }) => {
    await app.updatePhone({ isOnline: false });
    await app.callSimulator('placeHiker', { lat: 46.3785, lon: 13.8365 });
    await app.advanceTime(1);
    await app.tap('share.title');
    const message = await app.page.locator('pre').innerText();
    expect(message).toMatch(/openstreetmap\.org\/\?mlat=46\.378\d\d&mlon=13\.836\d\d/);
    await app.tapSystemButton('Back to Tarnway');
    await app.killApp({ isForceStop: true });
    await app.openLink(/tarnway:\S+/.exec(message)[0]);
    await expect(app.getByRole('dialog', 'pin.title')).toBeVisible();
    await app.map.waitUntilIdle();
    expect(await app.map.countDrawnFeatures('highlight-disc')).toBe(1);
});

test('a link without coordinates shows a message', async ({ app }) => {
    await app.openLink('geo:0,0?q=Triglav');
    await expect(app.getText('pin.badLink')).toBeVisible();
});

test('a link waits until the waypoint that is being typed is saved', async ({ app }) => {
    await app.page.mouse.click(195, 180, { delay: LONG_PRESS_MS });
    await app.fillField('common.name', 'Spring');
    await app.openLink('geo:45.46,14.02');
    await app.tap('common.save');
    await expect(app.sheet).toContainText('45.46000, 14.02000');
});
