import { getDistanceM } from '../../src/geo/sphere';
import { expect, test } from './support/fixtures';

const HOME = { lat: 45.81234, lon: 15.97654 };
const TILE_REQUEST =
    /^\/(sgx\.geodatenzentrum\.de|tiles\.maps\.eox\.at)\/[\w./-]+\/\d+\/\d+\/\d+\.(png|jpg)$/;

test("a day's use requests only tiles, weather and heights, and never sends the position", async ({
    app,
    baseURL,
}) => {
    const requests = [];
    app.page.context().on('request', (request) => requests.push(request));
    await app.startWithSample();
    await app.callSimulator('placeHiker', HOME);
    await app.advanceTime(5);

    await app.openTool('planner.title.plan');
    await app.map.waitUntilIdle();
    await app.map.clickPoints([
        { x: 100, y: 200 },
        { x: 300, y: 250 },
    ]);
    await app.tap('planner.profile');
    await expect(app.getText('about.elevationCredit')).toBeVisible();
    await app.tap('planner.save');
    await app.tap('common.save');
    await app.downloadFile('common.export');
    await app.tap('common.back');
    await app.openTab('tabs.waypoints');
    await app.tapRow('sample.summit');
    await app.tap('weather.title');
    await expect(app.getText('weather.hourly')).toBeVisible();
    await app.tap('common.back');
    await app.openTab('map.title');

    await app.callSimulator('updateState', { detour: null });
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(6 * 3600, 3600);
    await app.tap('layers.title');
    await app.getByRole('radio', 'layers.style.satellite').click();
    await app.tap('share.title');
    await app.tapSystemButton('Back to Tarnway');
    await app.tap('map.menu');
    await app.tap('guidance.retrace');
    await expect(app.strip).toBeVisible();
    await app.callSimulator('strayFromPath');
    await app.advanceTime(600, 60);
    await app.tap('recording.stop');
    await app.tap('common.save');
    await app.tap('map.menu');
    await app.tap('backup.title');
    await app.downloadFile('backup.create');

    const externalRequests = requests.filter(
        (request) => new URL(request.url()).origin !== baseURL,
    );
    const destinations = externalRequests.map((request) => {
        const { origin, pathname, search } = new URL(request.url());
        return `${request.method()} ${origin}${TILE_REQUEST.test(pathname + search) ? '/<tile>' : pathname}`;
    });
    expect(new Set(destinations)).toEqual(
        new Set(
            ['/<tile>', '/v1/elevation', '/v1/forecast'].map(
                (path) => `GET ${app.server.url}${path}`,
            ),
        ),
    );

    const sentPositions = externalRequests.flatMap((request) => {
        const readNumbers = (name) =>
            new URL(request.url()).searchParams.get(name)?.split(',').map(Number) ?? [];
        return readNumbers('latitude').map((lat, index) => ({
            lat,
            lon: readNumbers('longitude')[index],
        }));
    });
    // The hiker has stayed within 30 km of HOME; the plan and the summit are 150 km away.
    expect(
        Math.min(...sentPositions.map((position) => getDistanceM(HOME, position))),
    ).toBeGreaterThan(100_000);
});
