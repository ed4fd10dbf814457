import { parseCoordinates } from './parseCoordinates';

test.each([
    ['45.5, 14.25', 45.5, 14.25],
    ['45.5,14.25', 45.5, 14.25],
    [' (45.5  14.25). ', 45.5, 14.25],
    ['45, 14', 45, 14],
    ['45,5 14,25', 45.5, 14.25],
    ['45,5, 14,25', 45.5, 14.25],
    ['45,5;14,25', 45.5, 14.25],
    ['45,5,14,25', 45.5, 14.25],
    ['−45.5, –14.25', -45.5, -14.25],
    ['45.5S 14.25W', -45.5, -14.25],
    ['45.5° N, 14.25° E', 45.5, 14.25],
    ['14.25 E 45.5 N', 45.5, 14.25],
    ['N 45° 30.000 E 014° 15.000', 45.5, 14.25],
    ['45°30\'00"N 14°15\'36"E', 45.5, 14.26],
    ['45º 30’ 00” S 14º 15’ 36” W', -45.5, -14.26],
    ['45°30′00″N 14°15′36″E', 45.5, 14.26],
    ["45°30'00''N 14°15'36,0''E", 45.5, 14.26],
    ['45 30 0 N 14 15 36 E', 45.5, 14.26],
    ['45d30m00s S 14d15m36s E', -45.5, 14.26],
    ["-0°30' -0°15'", -0.5, -0.25],
    ['lat: 45.5 lon: 14.25', 45.5, 14.25],
    ['lon=14.25, lat=45.5', 45.5, 14.25],
    ['٤٥٫٥، ١٤٫٢٥', 45.5, 14.25],
    ['٤٥٫٥ جنوب ١٤٫٢٥ غرب', -45.5, -14.25],
    ['\u206645.50000, 14.25000\u2069', 45.5, 14.25],
    ['45d30m00S, 14d15m36E', -45.5, 14.26],
    ["45°30'.6N 14°15'.6E", 45.51, 14.26],
    ['45.5 -14.25', 45.5, -14.25],
    ['- 45.5, - 14.25', -45.5, -14.25],
    ['90, -180', 90, -180],
])('%s is %d, %d', (input, lat, lon) => {
    expect(parseCoordinates(input, 'en')).toEqual({
        lat: expect.closeTo(lat, 8),
        lon: expect.closeTo(lon, 8),
    });
});

test.each([
    ['de', { lat: 45, lon: 14 }],
    ['fr', { lat: 45, lon: -14 }],
    ['en', 'ambiguous'],
])('in %s the hemisphere O gives %j', (language, expected) => {
    expect(parseCoordinates('45 N 14 O', language)).toEqual(expected);
});

test.each([
    ['', 'unreadable'],
    ['45.5', 'unreadable'],
    ['Mont Blanc', 'unreadable'],
    ['33T 422890 5034403', 'unreadable'],
    ["45°30'", 'unreadable'],
    ['45.5 30 14.2 10', 'unreadable'],
    ['45,14', 'ambiguous'],
    ['46.5 – 8.2', 'ambiguous'],
    ['46.5-8.2', 'ambiguous'],
    ['45N30 14E10', 'ambiguous'],
    ['45°N30 14E10', 'ambiguous'],
    ['45,5 14.2', 'ambiguous'],
    ['45.5 14.2 900', 'ambiguous'],
    ['45 N 14 N', 'ambiguous'],
    ['-45 S 14 E', 'ambiguous'],
    ['45 30 N', 'ambiguous'],
    ['N 45 30.5', 'ambiguous'],
    ['90.1, 14', 'latitudeRange'],
    ['45, -180.5', 'longitudeRange'],
    ["45°61' N 14°0' E", 'minutesRange'],
])('"%s" is refused as %s', (input, expectedProblem) => {
    expect(parseCoordinates(input, 'en')).toBe(expectedProblem);
});
