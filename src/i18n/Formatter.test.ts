import { Localizer } from './Localizer';

const US_PHONE = { languageTags: ['en-US'], usesImperialUnits: true, uses24HourClock: false };
const AFTERNOON_MS = Date.UTC(2027, 0, 7, 15, 40);

const createFormatter = (language, units = 'metric') =>
    new Localizer(US_PHONE, { language, units }).formatter;
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
    ['en', 'metric', 999, '999 m'],
    ['en', 'metric', 999.6, '1.0 km'],
    ['de', 'metric', 6280, '6,3 km'],
    ['en', 'metric', 123_456, '123 km'],
    ['en', 'imperial', 80, '262 ft'],
    ['en', 'imperial', 400, '0.25 mi'],
    ['ar', 'metric', 6280, '6.3 كم'],
])('in %s and %s units, %d m reads "%s"', (language, units, distanceM, expected) => {
    expect(normalizeSpaces(createFormatter(language, units).formatDistance(distanceM).text)).toBe(
        expected,
    );
});

test.each([
    ['formatLength', 1000, '3,281 ft'],
    ['formatSpeed', 1.5, '3.4 mph'],
    ['formatTemperature', -5, '23°'],
    ['formatPressure', 1013.25, '29.92 inHg'],
    ['formatPrecipitation', 12.7, '0.50 in'],
])('%s converts %d to imperial "%s"', (method, value, expected) => {
    expect(normalizeSpaces(createFormatter('en', 'imperial')[method](value).text)).toBe(expected);
});

test('a temperature just below zero has no minus sign', () => {
    expect(createFormatter('en').formatTemperature(-0.3).text).toBe('0°');
});

test('a duration rounds into the next hour', () => {
    expect(createFormatter('en').formatDuration(7190).value).toBe('2:00');
});

test.each([
    ['en', '3:40 PM'],
    ['de', '15:40'],
])('on a US phone the time in %s is "%s"', (language, expected) => {
    expect(normalizeSpaces(createFormatter(language).formatTime(AFTERNOON_MS, 'UTC'))).toBe(
        expected,
    );
});

test('a heading of several turns is shown within one', () => {
    expect(normalizeSpaces(createFormatter('de').formatBearing(-630))).toBe('90° O');
});
