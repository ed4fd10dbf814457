import { PATHS } from '../support/paths';
import { TestHiker } from '../support/TestHiker';

const HOUR_S = 3600;

const CLOCK_CHANGES = {
    'the clock is set back': (hiker) => hiker.skipTime(-HOUR_S),
    'the clock is set back during a pause': async (hiker) => {
        await hiker.hike.setPaused(true);
        hiker.skipTime(-HOUR_S);
        await hiker.hike.setPaused(false);
    },
    'the clock is set behind satellite time': (hiker) => {
        hiker.skipTime(-HOUR_S);
        hiker.fixTimeOffsetS = HOUR_S;
    },
    'the clock is set ahead of satellite time': (hiker) => {
        hiker.skipTime(HOUR_S);
        hiker.fixTimeOffsetS = -HOUR_S;
    },
    'one fix is dated in the future': async (hiker) => {
        hiker.fixTimeOffsetS = 5 * HOUR_S;
        await hiker.standStill(1);
        hiker.fixTimeOffsetS = 0;
    },
};

describe.each(Object.entries(CLOCK_CHANGES))('after %s', (_description, changeClock) => {
    let hiker;
    beforeAll(async () => {
        hiker = await TestHiker.create();
        await hiker.followPath(PATHS.straight);
        await hiker.hike.startRecording();
        await hiker.walkTo([0, 200]);
        await changeClock(hiker);
        await hiker.walkAlong([
            [0, 420],
            [80, 420],
        ]);
    });

    test('the off-route alert sounds', () => {
        expect(hiker.alertKinds).toContain('offRoute');
    });

    test('the recording continues', async () => {
        expect((await hiker.saveRecording()).distanceM).toBeCloseTo(500, -2);
    });
});
