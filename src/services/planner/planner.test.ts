import { offsetPosition } from '../../geo/sphere';
import { fetchProfilePoints } from './plannedPoints';
import { applyVertexEdit, EMPTY_EDITOR } from './vertexEditor';

const START = { lat: 0, lon: 10 };
const END = { lat: 0, lon: 12 };
const applyEdits = (...edits) =>
    [{ type: 'append', position: START }, { type: 'append', position: END }, ...edits].reduce(
        applyVertexEdit,
        EMPTY_EDITOR,
    ).vertices;

test('a midpoint is inserted between its neighbours', () => {
    expect(applyEdits({ type: 'insertMidpoint', index: 0 })).toEqual([
        START,
        { lat: 0, lon: 11 },
        END,
    ]);
});

test('one undo takes back a whole drag', () => {
    const moves = [1, 2, 3].map((lat) => ({ type: 'move', index: 1, position: { lat, lon: 12 } }));
    expect(applyEdits({ type: 'startDrag' }, ...moves, { type: 'undo' })).toEqual([START, END]);
});

test('clearing can be undone', () => {
    expect(applyEdits({ type: 'clear' }, { type: 'undo' })).toEqual([START, END]);
});

test.each([
    [1000, 12],
    [100_000, 151],
])('a leg of %d m is sampled at about %d points', async (lengthM, expectedCount) => {
    const source = {
        fetchElevations: async (positions) => positions.map((_position, index) => index),
    };
    const points = await fetchProfilePoints([START, offsetPosition(START, 0, lengthM)], source);
    expect(Math.abs(points.length - expectedCount)).toBeLessThanOrEqual(1);
    expect(points.map((point) => point.eleM)).toEqual(points.map((_point, index) => index));
});
