import { hasOverviewOnlyCorner } from './tileProviders';

test.each([
    ['in the Alps', [8, 46, 8.2, 46.2], false],
    ['partly outside the USGS coverage', [-116.55, 32.58, -116.4, 32.77], true],
    ['in Nepal', [86.7, 27.8, 86.9, 28], true],
])('a topographic frame %s %j lacks detail: %p', (_description, bounds, expected) => {
    expect(hasOverviewOnlyCorner('topographic', bounds)).toBe(expected);
});
