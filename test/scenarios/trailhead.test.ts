import { PATHS } from '../support/paths';
import { TestHiker } from '../support/TestHiker';

const DRIVING = { speed: 12 };

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
});

test('leaving the car at the end of a route does not finish it', async () => {
    hiker.jumpTo([900, 1000]);
    await hiker.followPath(PATHS.straight);
    await hiker.walkTo([5, 1000], DRIVING);
    await hiker.standStill(60);
    expect(hiker.hike.guide.status.state).toBe('onRoute');
});

test('driving in along the last stretch of a loop leaves all of it to walk', async () => {
    const road = PATHS.loop.slice(30);
    hiker.jumpTo(road[0]);
    await hiker.followPath(PATHS.loop);
    await hiker.walkAlong(road, { coords: DRIVING });
    await hiker.walkAlong(PATHS.loop.slice(0, 6));
    expect(hiker.hike.guide.status).toMatchObject({
        state: 'onRoute',
        progressM: expect.closeTo(105, -1),
    });
});

test('Reverse at the start of a route does not finish it', async () => {
    await hiker.followPath(PATHS.straight);
    await hiker.standStill(3);
    await hiker.hike.reverseGuidance();
    await hiker.standStill(3);
    expect(hiker.hike.guide.status.state).toBe('onRoute');
});

test('following the next stage resumes a recording that was paused overnight', async () => {
    await hiker.hike.startRecording();
    await hiker.hike.setPaused(true);
    await hiker.followPath(PATHS.straight);
    expect(hiker.hike.recorder.status.state).toBe('recording');
});
