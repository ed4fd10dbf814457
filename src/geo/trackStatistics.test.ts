import { accumulatePoint, createStatistics } from './trackStatistics';

function summarizePoints(points) {
    const statistics = createStatistics();
    for (const point of points)
        accumulatePoint(statistics, {
            segment: 0,
            lat: 0,
            lon: 0,
            eleM: null,
            timeMs: null,
            ...point,
        });
    return statistics;
}

test.each([
    ['changes of exactly 3 m are noise', [100, 103, 100, 103], 0, 0],
    ['small steps add up against the anchor', [100, 102, 104, 106, 108], 8, 0],
    ['descent is counted separately', [100, 110, 95], 10, 15],
    ['missing heights are skipped', [100, null, 110], 10, 0],
])('%s', (_rule, elevationsM, ascentM, descentM) => {
    expect(summarizePoints(elevationsM.map((eleM) => ({ eleM })))).toMatchObject({
        ascentM,
        descentM,
    });
});

test('nothing is summed across a segment boundary', () => {
    const points = [
        { eleM: 100, timeMs: 0 },
        { segment: 1, lat: 1, eleM: 900, timeMs: 9e6 },
    ];
    expect(summarizePoints(points)).toMatchObject({ distanceM: 0, ascentM: 0, durationS: 0 });
});

test('a timestamp that runs backwards does not change the duration', () => {
    expect(
        summarizePoints([10_000, 20_000, 0, 30_000].map((timeMs) => ({ timeMs }))).durationS,
    ).toBe(20);
});

test('a placeholder date does not count towards the duration', () => {
    const startMs = Date.UTC(2026, 6, 1);
    expect(
        summarizePoints([0, startMs, startMs + 20_000].map((timeMs) => ({ timeMs }))).durationS,
    ).toBe(20);
});
