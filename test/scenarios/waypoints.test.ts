import { createForecast } from '../../dev/server/createForecast';
import { parseForecast } from '../../src/platform/http/openMeteoForecast';
import { ORIGIN, TestHiker, toPosition } from '../support/TestHiker';

const FORECAST = parseForecast(createForecast(ORIGIN, 1000, Date.UTC(2026, 6, 4, 7)));

let services, waypointId, fetchElevations, fetchForecast;
beforeEach(async () => {
    fetchElevations = jest.fn(async (positions) => positions.map(() => 1234));
    fetchForecast = jest.fn(async () => FORECAST);
    ({ services } = await TestHiker.create({
        ports: { elevationSource: { fetchElevations }, weatherSource: { fetchForecast } },
    }));
    waypointId = (await services.waypoints.createWaypoint({ name: 'Summit', ...ORIGIN })).id;
});

const readWaypoint = async () => (await services.waypoints.listWaypoints())[0];
const updateWaypoint = (changes) => services.waypoints.updateWaypoint(waypointId, changes);
const fillElevation = () => services.waypoints.fillMissingElevations([waypointId]);

describe('query by bounds', () => {
    beforeEach(async () => {
        for (const [name, lat, lon] of [
            ['Same latitude', 46.5, 9.5],
            ['Same longitude', 47.5, 8],
            ['Taveuni west', -16.9, 179.95],
            ['Taveuni east', -16.8, -179.95],
        ])
            await services.waypoints.createWaypoint({ name, lat, lon });
    });

    test.each([
        [[7, 46, 9, 47], ['Summit']],
        [[179, -17, 180, -16], ['Taveuni west']],
        [
            [179, -17, 181, -16],
            ['Taveuni west', 'Taveuni east'],
        ],
        [
            [-181, -17, -179, -16],
            ['Taveuni west', 'Taveuni east'],
        ],
        [
            [-256, 0, 256, 256],
            ['Summit', 'Same latitude', 'Same longitude'],
        ],
    ])('%j returns %j', async (bounds, expectedNames) => {
        const waypoints = await services.waypoints.listWaypointsInBounds(bounds);
        expect(waypoints.map(({ name }) => name)).toEqual(expectedNames);
    });
});

describe('heights', () => {
    test('a waypoint without a height gets one from the model', async () => {
        await fillElevation();
        expect(await readWaypoint()).toMatchObject({ eleM: 1234, eleSource: 'dem' });
    });

    test('moving a waypoint drops a height from the model', async () => {
        await fillElevation();
        await updateWaypoint(toPosition([500, 0]));
        expect(await readWaypoint()).toMatchObject({ eleM: null, eleSource: 'none' });
    });

    test('moving a waypoint keeps a typed height and sends no request', async () => {
        await updateWaypoint({ eleM: 2000 });
        await updateWaypoint(toPosition([500, 0]));
        await fillElevation();
        expect(await readWaypoint()).toMatchObject({ eleM: 2000, eleSource: 'manual' });
        expect(fetchElevations).not.toHaveBeenCalled();
    });

    test.each([
        ['a height was typed', { eleM: 2000 }, 2000],
        ['the waypoint was moved', toPosition([500, 0]), null],
    ])('a late answer is ignored when %s meanwhile', async (_event, changes, expectedEleM) => {
        fetchElevations.mockImplementation(() => updateWaypoint(changes).then(() => [1234]));
        await fillElevation();
        expect((await readWaypoint()).eleM).toBe(expectedEleM);
    });

    test('a failed lookup leaves the height null', async () => {
        fetchElevations.mockRejectedValue(new Error('timeout'));
        await expect(fillElevation()).rejects.toThrow('timeout');
        expect((await readWaypoint()).eleM).toBeNull();
    });
});

describe('weather', () => {
    beforeEach(async () => services.weather.refreshForecast(await readWaypoint()));

    test('a failed request keeps the cached forecast', async () => {
        fetchForecast.mockRejectedValue(new Error('timeout'));
        await expect(services.weather.refreshForecast(await readWaypoint())).rejects.toThrow(
            'timeout',
        );
        expect(await services.weather.getCachedForecast(await readWaypoint())).toEqual({
            fetchedAt: '2026-07-04T07:00:00.000Z',
            forecast: FORECAST,
        });
    });

    test('renaming a waypoint keeps its forecast', async () => {
        await updateWaypoint({ name: 'Top' });
        expect(await services.weather.getCachedForecast(await readWaypoint())).not.toBeNull();
    });

    test('a moved waypoint has no forecast', async () => {
        await updateWaypoint(toPosition([5000, 0]));
        expect(await services.weather.getCachedForecast(await readWaypoint())).toBeNull();
    });
});
