import { createForecast } from '../../dev/server/createForecast';
import { handleStandInRequest } from '../../dev/server/handleStandInRequest';
import { createOpenMeteoSources } from '../../src/platform/http/createOpenMeteoSources';
import { RateLimitError } from '../../src/ports/RateLimitError';
import { getConditionsAt, groupHoursByDay } from '../../src/services/weather/forecastDays';
import { setUpLoopbackServer } from '../support/loopbackServer';

const server = setUpLoopbackServer((response, request) => handleStandInRequest(request, response));
const SUMMIT = { lat: 45.458907, lon: 14.013851, eleM: 1014.4 };

let nowMs, sources;
beforeEach(() => {
    nowMs = Date.UTC(2027, 2, 26, 23);
    sources = createOpenMeteoSources({
        baseUrl: server.url,
        clock: { getTimeMs: () => nowMs },
        timeoutMs: 2000,
    });
});

const getQuery = () => Object.fromEntries(new URL(server.requests[0].url, server.url).searchParams);
const fetchElevations = (count = 1) =>
    sources.elevationSource.fetchElevations(Array(count).fill(SUMMIT));
const fetchForecast = () => sources.weatherSource.fetchForecast(SUMMIT);

function respondWithForecast(edit = (json) => json, position = SUMMIT) {
    server.respond = (response) =>
        response.end(edit(JSON.stringify(createForecast(position, 1000, nowMs))));
}

describe.each([
    ['elevation', fetchElevations],
    ['forecast', fetchForecast],
])('the %s client rejects', (_client, sendRequest) => {
    test.each([
        [
            'status 400',
            (response) => response.writeHead(400).end('{"error":true,"reason":"Bad parameter"}'),
            'status 400',
        ],
        [
            'status 429',
            (response) => response.writeHead(429).end('{"error":true,"reason":"Minutely limit"}'),
            RateLimitError,
        ],
        [
            'a body that breaks off',
            (response) => response.end('{"elevation":[1Unexpected error'),
            'JSON',
        ],
        ['silence', () => undefined, 'aborted'],
    ])('%s', async (_cause, respond, expectedError) => {
        server.respond = respond;
        await expect(sendRequest()).rejects.toThrow(expectedError);
    });
});

describe('elevation', () => {
    test('250 points are sent in three requests', async () => {
        expect(await fetchElevations(250)).toEqual(Array(250).fill(1014));
        expect(server.requests).toHaveLength(3);
    });

    test('coordinates are rounded and 180° is sent as -180°', async () => {
        await sources.elevationSource.fetchElevations([SUMMIT, { lat: 0, lon: 179.99999 }]);
        expect(getQuery()).toEqual({ latitude: '45.4589,0.0000', longitude: '14.0139,-180.0000' });
    });

    test('a bare nan becomes null', async () => {
        server.respond = (response) => response.end('{"elevation":[nan, 38.0, -nan]}');
        expect(await fetchElevations(3)).toEqual([null, 38, null]);
    });

    test('an answer of the wrong length is rejected', async () => {
        server.respond = (response) => response.end('{"elevation":[38.0]}');
        await expect(fetchElevations(2)).rejects.toMatchObject({ name: 'ZodError' });
    });

    test('no more than 600 points are sent in a minute', async () => {
        await fetchElevations(500);
        await expect(fetchElevations(101)).rejects.toThrow(RateLimitError);
        expect(server.requests).toHaveLength(5);
        nowMs += 60_000;
        expect(await fetchElevations(101)).toHaveLength(101);
    });
});

describe('forecast', () => {
    test('the request holds the rounded position and the height', async () => {
        expect((await fetchForecast()).hours).toHaveLength(168);
        expect(getQuery()).toMatchObject({
            latitude: '45.46',
            longitude: '14.01',
            elevation: '1014',
            timeformat: 'unixtime',
        });
    });

    test('null and nan values stay missing', async () => {
        respondWithForecast((json) =>
            json
                .replace(/"pressure_msl":\[[\d.]+,[\d.]+/, '"pressure_msl":[null,nan')
                .replace('{', '{"latitude":-nan,'),
        );
        expect((await fetchForecast()).hours.slice(0, 3).map((hour) => hour.pressureHpa)).toEqual([
            null,
            null,
            expect.any(Number),
        ]);
    });

    test('a forecast without any temperature is rejected', async () => {
        respondWithForecast((json) =>
            json.replace(
                /"temperature_2m":\[[^\]]+/,
                `"temperature_2m":[${Array(168).fill('null')}`,
            ),
        );
        await expect(fetchForecast()).rejects.toMatchObject({ name: 'ZodError' });
    });

    test('the day of a clock change has 23 hours', async () => {
        respondWithForecast((json) => json.replace('Etc/GMT-1', 'Europe/Zagreb'));
        const days = groupHoursByDay(await fetchForecast(), nowMs);
        expect(days.slice(0, 3).map(({ date, hours }) => [date, hours.length])).toEqual([
            ['2027-03-27', 24],
            ['2027-03-28', 23],
            ['2027-03-29', 24],
        ]);
    });

    test.each([
        [80, 'polarDay'],
        [-80, 'polarNight'],
    ])('latitude %d in June has %s', async (lat, expectedDaylight) => {
        nowMs = Date.UTC(2027, 5, 21);
        respondWithForecast(undefined, { lat, lon: 15 });
        expect((await fetchForecast()).days[0].daylight).toBe(expectedDaylight);
    });

    test('a day-old forecast shows its value for the present hour as current', async () => {
        respondWithForecast();
        const laterMs = nowMs + 30 * 3_600_000;
        expect(getConditionsAt(await fetchForecast(), laterMs).timeMs).toBe(laterMs);
    });
});
