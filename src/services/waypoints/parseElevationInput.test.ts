import { parseElevationInput } from './parseElevationInput';

test.each([
    ['', null],
    ['1014', 1014],
    ['1,014', 1014],
    ['1.014', 1014],
    ['1 014,5', 1014.5],
    ['−28', -28],
    ['١٠١٤', 1014],
    ['high', NaN],
    ['12000', NaN],
])('"%s" is %d m', (input, expectedM) => {
    expect(parseElevationInput(input, 1)).toBe(expectedM);
});

test('feet are converted before the range is checked', () => {
    expect(parseElevationInput('14,505', 0.3048)).toBeCloseTo(4421.1, 1);
});
