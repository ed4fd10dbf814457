import { getPathLengthM } from '../../src/geo/sphere';
import { PATHS } from '../support/paths';
import { TestHiker, toPosition } from '../support/TestHiker';

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
    hiker.driftSigmaM = 3;
});

const getStatus = () => hiker.hike.guide.status;
const measurePathM = (path) => getPathLengthM(path.map(toPosition));
const expectRemainingNear = (expectedM) =>
    expect(Math.abs(getStatus().remainingM - expectedM)).toBeLessThan(20);

test.each(Object.entries(PATHS))(
    'progress is right from start to finish on the shape %s',
    async (_name, path) => {
        const lengthM = measurePathM(path);
        let maxErrorM = 0;
        let remainingAtArrivalM = null;
        await hiker.followPath(path);
        await hiker.walkAlong(path, {
            afterFix(walkedM) {
                if (getStatus().state === 'arrived') remainingAtArrivalM ??= lengthM - walkedM;
                else maxErrorM = Math.max(maxErrorM, Math.abs(getStatus().progressM - walkedM));
            },
        });
        // At a hairpin both legs lie within the receiver's error of each other.
        expect(maxErrorM).toBeLessThan(45);
        expect(remainingAtArrivalM).toBeGreaterThan(15);
        expect(remainingAtArrivalM).toBeLessThan(45);
    },
);

test('a long rest at the trailhead of a loop is not an arrival', async () => {
    await hiker.followPath(PATHS.loop);
    await hiker.standStill(900);
    expectRemainingNear(measurePathM(PATHS.loop));
});

test('walking in along the last stretch of a circuit starts its first lap', async () => {
    await hiker.followPath(PATHS.threeLaps);
    hiker.jumpTo(PATHS.threeLaps.at(-8));
    await hiker.walkAlong([...PATHS.threeLaps.slice(-8), ...PATHS.threeLaps.slice(0, 20)]);
    expectRemainingNear(measurePathM(PATHS.threeLaps.slice(19)));
});

test('a hiker who joins a lollipop on the way home is on the homeward pass', async () => {
    await hiker.followPath(PATHS.lollipop);
    hiker.jumpTo([-20, 300]);
    await hiker.walkTo([30, 150]);
    expectRemainingNear(153);
});

test('turning back early on an out-and-back switches to the homeward pass', async () => {
    await hiker.followPath(PATHS.outAndBack);
    await hiker.walkAlong([
        [30, 150],
        [-20, 300],
        [30, 150],
    ]);
    expectRemainingNear(153);
});

test('a shortcut across a loop skips the part that was cut off', async () => {
    await hiker.followPath(PATHS.loop);
    await hiker.walkAlong([...PATHS.loop.slice(0, 16), ...PATHS.loop.slice(42, 48)]);
    expectRemainingNear(measurePathM(PATHS.loop.slice(47)));
});

test('a lost signal keeps the lap', async () => {
    await hiker.followPath(PATHS.threeLaps);
    await hiker.walkAlong(PATHS.threeLaps.slice(0, 70));
    hiker.skipTime(120);
    hiker.jumpTo(PATHS.threeLaps[90]);
    await hiker.walkAlong(PATHS.threeLaps.slice(90, 100));
    expectRemainingNear(measurePathM(PATHS.threeLaps.slice(99)));
});

test('Reverse measures to the start and survives a kill', async () => {
    await hiker.followPath(PATHS.straight);
    await hiker.walkTo([0, 300]);
    await hiker.hike.reverseGuidance();
    await hiker.restartApp();
    await hiker.walkTo([0, 200]);
    expectRemainingNear(200);
});

test('Reverse at the trailhead of a loop leaves the whole loop ahead', async () => {
    await hiker.followPath(PATHS.loop);
    await hiker.standStill(60);
    await hiker.hike.reverseGuidance();
    expectRemainingNear(measurePathM(PATHS.loop));
});

test('the pass survives a kill on the way back of an out-and-back', async () => {
    await hiker.followPath(PATHS.outAndBack);
    await hiker.walkAlong(PATHS.outAndBack.slice(0, 6));
    await hiker.restartApp();
    await hiker.standStill(1);
    expectRemainingNear(311);
});

test.each([
    [60, false],
    [160, true],
])('walking %d m backwards sets isWrongWay to %s', async (backwardM, expected) => {
    await hiker.followPath(PATHS.straight);
    await hiker.walkAlong([
        [0, 400],
        [0, 400 - backwardM],
    ]);
    expect(getStatus().isWrongWay).toBe(expected);
});
