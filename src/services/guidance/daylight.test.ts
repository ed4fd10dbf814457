import { getDaylightOutlook } from './daylight';

const HOUR_MS = 3_600_000;

test.each([
    ['Istria', { lat: 45.46, lon: 14.01 }, '2027-01-08T09:00+01:00', '2027-01-08T16:38+01:00'],
    [
        'New Zealand',
        { lat: -43.6, lon: 170.14 },
        '2027-01-08T06:00+13:00',
        '2027-01-08T21:24+13:00',
    ],
    [
        'California',
        { lat: 36.58, lon: -118.29 },
        '2027-07-08T18:00-07:00',
        '2027-07-08T20:14-07:00',
    ],
])('in %s the sunset is that of the local day', (_area, position, now, expectedSunset) => {
    const { sunsetMs } = getDaylightOutlook(position, Date.parse(now), Date.parse(now));
    expect(Math.abs(sunsetMs - Date.parse(expectedSunset))).toBeLessThan(HOUR_MS / 12);
});

test.each([
    [7, false],
    [8, true],
])('arriving %d hours after 9:00 in an Istrian winter is late: %s', (hours, expected) => {
    const nowMs = Date.parse('2027-01-08T09:00+01:00');
    expect(
        getDaylightOutlook({ lat: 45.46, lon: 14.01 }, nowMs, nowMs + hours * HOUR_MS)
            .isArrivalAfterSunset,
    ).toBe(expected);
});

test.each([
    ['06', false],
    ['12', true],
])(
    'on Svalbard month %s has no sunset, and arrival is in the dark: %s',
    (month, isArrivalAfterSunset) => {
        const nowMs = Date.parse(`2027-${month}-21T12:00Z`);
        expect(getDaylightOutlook({ lat: 78.2, lon: 15.6 }, nowMs, nowMs)).toEqual({
            sunsetMs: null,
            isArrivalAfterSunset,
        });
    },
);
