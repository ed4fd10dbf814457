import { filterElevation } from './elevationFilter';

function smoothSeries(elevationsM) {
    let state = null;
    return elevationsM.map(
        (eleM, second) => (state = filterElevation(state, eleM, second * 1000)).smoothedM,
    );
}

test('a sharp summit loses less than 5 m', () => {
    const elevationsM = Array.from(
        { length: 2000 },
        (_sample, second) => 1300 - 0.3 * Math.abs(second - 1000),
    );
    expect(Math.max(...smoothSeries(elevationsM))).toBeGreaterThan(1295);
});

test('jitter of 8 m stays below the climb threshold', () => {
    const smoothedM = smoothSeries(
        Array.from({ length: 600 }, (_sample, second) => 500 + 8 * Math.sin(second * 2)),
    );
    expect(Math.max(...smoothedM) - Math.min(...smoothedM)).toBeLessThan(3);
});
