import { LiveOutline } from './LiveOutline';

const createPoint = (seq, segment = 0) => ({
    segment,
    lat: 46 + seq / 1e4,
    lon: 8 + (seq % 2) / 1e4,
});

test('a point after 100,000 others rebuilds only a two-point tail', () => {
    const outline = new LiveOutline();
    outline.addPoints(
        0,
        Array.from({ length: 100_000 }, (_point, seq) => createPoint(seq)),
    );
    const { sealed } = outline;
    outline.addPoints(100_000, [createPoint(100_000)]);
    expect(outline.sealed).toBe(sealed);
    expect(outline.tail.flat()).toHaveLength(2);
});

test('points that were already loaded are not drawn twice', () => {
    const outline = new LiveOutline();
    outline.addPoints(
        0,
        [0, 1, 2].map((seq) => createPoint(seq)),
    );
    outline.addPoints(
        1,
        [1, 2, 3].map((seq) => createPoint(seq)),
    );
    expect(outline.tail.flat()).toHaveLength(4);
});

test('no line is drawn across a pause', () => {
    const outline = new LiveOutline();
    outline.addPoints(0, [createPoint(0), createPoint(1), createPoint(2, 1), createPoint(3, 1)]);
    expect(outline.tail.map((line) => line.length)).toEqual([2, 2]);
});
