import { expect, test } from './support/fixtures';

const VERTEX_POINTS = [
    { x: 60, y: 450 },
    { x: 130, y: 200 },
    { x: 260, y: 200 },
    { x: 330, y: 450 },
];

const getVertex = (app, number) => app.getByRole('button', 'planner.vertex', { number });
const readTotalKm = async (app) =>
    parseFloat(await app.page.getByRole('status', { name: 'Distance' }).innerText());

async function getVertexCenter(app, number) {
    const { x, y, width, height } = await getVertex(app, number).boundingBox();
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

async function drawRoute(app, toolKey = 'planner.title.plan') {
    await app.openTool(toolKey);
    await app.map.waitUntilIdle();
    await app.map.clickPoints(VERTEX_POINTS);
}

async function openSummitWeather(app) {
    await app.openTab('tabs.waypoints');
    await app.page.getByRole('button', { name: 'Žbevnica summit' }).click();
    await app.tap('weather.title');
}

test.beforeEach(({ app }) => app.startWithSample({}));

test('check 6: an inserted midpoint renumbers the vertices, and dragging it updates the total', async ({
    app,
}) => {
    await drawRoute(app);
    await app.tap('planner.insertAfter', { number: 2 });
    await expect(app.page.getByRole('button', { name: /^Point \d$/ })).toHaveText([
        '1',
        '2',
        '3',
        '4',
        '5',
    ]);
    expect([await getVertexCenter(app, 3), await getVertexCenter(app, 5)]).toEqual([
        { x: 195, y: 200 },
        VERTEX_POINTS[3],
    ]);

    const totalBeforeKm = await readTotalKm(app);
    await getVertex(app, 3).hover();
    await app.page.mouse.down();
    await app.page.mouse.move(195, 400, { steps: 8 });
    await expect.poll(() => readTotalKm(app)).toBeGreaterThan(totalBeforeKm + 1.5);
    await app.page.mouse.up();
});

test('a vertex follows the pointer on a rotated map', async ({ app }) => {
    await app.map.drag({ x: 100, y: 600 }, { x: 250, y: 600 }, { button: 'right' });
    await app.map.waitUntilIdle();
    await drawRoute(app, 'planner.title.measure');
    await expect(app.getByRole('button', 'map.north')).toBeVisible();
    await app.map.drag(VERTEX_POINTS[1], { x: 180, y: 320 });
    await expect.poll(() => getVertexCenter(app, 2)).toEqual({ x: 180, y: 320 });
});

test('a long press deletes a vertex, and Undo restores it', async ({ app }) => {
    await drawRoute(app);
    await getVertex(app, 2).click({ delay: 1000 });
    await expect(getVertex(app, 4)).toBeHidden();
    await app.tap('common.undo');
    await expect.poll(() => getVertexCenter(app, 2)).toEqual(VERTEX_POINTS[1]);
});

test('a planned route is saved with the heights of its profile', async ({ app }) => {
    await drawRoute(app);
    await app.tap('planner.profile');
    const ascentM = /\d+/.exec(await app.page.getByText(/^Ascent [1-9]/).innerText())[0];
    await app.tap('planner.save');
    await app.tap('common.save');
    await expect(app.page.getByText(/^Planned ·/)).toBeVisible();
    await expect(app.page.getByText(`${ascentM}mAscent`)).toBeVisible();
});

test('leaving the planner with unsaved work asks first', async ({ app }) => {
    await drawRoute(app);
    await app.tap('common.back');
    await app.tap('common.cancel');
    await expect(getVertex(app, 4)).toBeVisible();
    await app.tap('common.back');
    await app.tap('common.discard');
    await expect(app.statsBar).toBeVisible();
});

test('offline, the weather shows the cached forecast with its age', async ({ app }) => {
    await openSummitWeather(app);
    await expect(app.getText('weather.hourly')).toBeVisible();
    await app.tap('common.back');
    await app.updatePhone({ isOnline: false, timeMs: Date.now() + 2 * 86_400_000 });
    await openSummitWeather(app);
    await expect(app.page.getByRole('alert')).toContainText(
        'No connection. This forecast is 2 days old.',
    );
    await expect(app.getText('weather.hourly')).toBeVisible();
});

test.describe('on a US phone', () => {
    test.use({ locale: 'en-US' });

    test('check 9: the weather has seven days, charts and sun times, and changes to German', async ({
        app,
    }) => {
        await openSummitWeather(app);
        const days = app.page.locator('[aria-expanded]');
        await expect(days).toHaveCount(7);
        await days.last().click();
        await expect(app.page.getByRole('group', { name: /^\d+:00\s[AP]M$/ })).toHaveCount(24);

        await app.tap('common.back');
        await app.openTab('settings.title');
        await app.page.getByRole('radio', { name: 'Deutsch' }).click();
        app.setLanguage('de');
        await openSummitWeather(app);
        await days.last().click();
        await expect(
            app.page
                .getByRole('group', { name: '23:00' })
                .getByRole('img', { name: /^(Klar|Heiter|Teils bewölkt)/ }),
        ).toBeAttached();
        for (const name of ['Luftdruck', 'Luftfeuchte'])
            await expect(app.page.getByRole('img', { name })).toBeVisible();
        await expect(
            app.page.getByText(/^\d\d:\d\dAufgang(1[6-9]|2\d):\d\dUntergang\d+UV-Index$/),
        ).toBeVisible();
    });
});
