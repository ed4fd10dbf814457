import { estimateWalkingTimeS } from './walkingTime';

test.each([
    [{ distanceM: 8000, ascentM: 0, descentM: 0 }, 2],
    [{ distanceM: 8000, ascentM: 900, descentM: 0 }, 4],
    [{ distanceM: 8000, ascentM: 0, descentM: 500 }, 2.5],
])('%j takes %d hours', (effort, expectedHours) => {
    expect(estimateWalkingTimeS(effort)).toBe(expectedHours * 3600);
});
