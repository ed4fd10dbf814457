import { PATHS } from '../support/paths';
import { TestHiker } from '../support/TestHiker';

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
    await hiker.followPath(PATHS.straight);
});

async function standBesideTrail(offsetM, seconds, coords?) {
    hiker.jumpTo([offsetM, 300]);
    await hiker.standStill(seconds, coords);
}

function createLocationsBesideTrail(offsetM, count) {
    hiker.jumpTo([offsetM, 300]);
    return Array.from({ length: count }, () => hiker.createLocation());
}

test.each([
    [2, 0],
    [3, 1],
    [62, 1],
    [63, 2],
])('%d fixes off route raise %d alerts', async (fixCount, expectedCount) => {
    await hiker.turnScreenOff();
    await standBesideTrail(80, fixCount);
    expect(hiker.alertKinds).toEqual(Array(expectedCount).fill('offRoute'));
});

test('the alert names the distance and the direction of the trail', async () => {
    await standBesideTrail(80, 3);
    expect(hiker.phone.state.alerts[0].body).toBe(
        '80\u00A0m from the trail · Trail is to the west',
    );
});

test('one fix on route clears the state', async () => {
    await standBesideTrail(80, 3);
    await standBesideTrail(45, 1);
    expect(hiker.hike.guide.status.state).toBe('onRoute');
});

test('hovering at the threshold does not repeat the alert within a minute', async () => {
    for (let crossing = 0; crossing < 8; crossing++) {
        await standBesideTrail(55, 4);
        await standBesideTrail(45, 2);
    }
    expect(hiker.alertKinds).toEqual(['offRoute']);
});

test('regaining the trail signals once and rearms the alert', async () => {
    await standBesideTrail(80, 3);
    await standBesideTrail(10, 5);
    await standBesideTrail(80, 3);
    expect(hiker.alertKinds).toEqual(['offRoute', 'backOnRoute', 'offRoute']);
});

test.each([
    [100, []],
    [120, ['offRoute']],
])('fixes of 60 m accuracy at %d m raise %j', async (offsetM, expectedKinds) => {
    await standBesideTrail(offsetM, 5, { accuracy: 60 });
    expect(hiker.alertKinds).toEqual(expectedKinds);
});

test('nothing sounds before the hiker has come within 1 km', async () => {
    await standBesideTrail(1500, 120);
    expect(hiker.alertKinds).toEqual([]);
    expect(hiker.hike.guide.status.state).toBe('approaching');
});

test('losing the signal at home is reported without sound', async () => {
    await standBesideTrail(20_000, 5);
    hiker.skipTime(3600);
    expect(hiker.phone.state.alerts).toMatchObject([
        { kind: 'stall', beep: false, vibrate: false },
    ]);
});

test('losing the signal on the trail is reported with sound', async () => {
    await standBesideTrail(0, 5);
    hiker.skipTime(3600);
    expect(hiker.phone.state.alerts).toMatchObject([{ kind: 'stall', beep: true, vibrate: true }]);
});

test('a late batch that ends off route sounds once', async () => {
    await hiker.installation.deliverLocations(createLocationsBesideTrail(80, 200));
    expect(hiker.alertKinds).toEqual(['offRoute']);
});

test('a late batch that ends on route is silent', async () => {
    await hiker.installation.deliverLocations([
        ...createLocationsBesideTrail(80, 100),
        ...createLocationsBesideTrail(0, 1),
    ]);
    expect(hiker.alertKinds).toEqual([]);
});

test('fixes that are minutes old raise no alert', async () => {
    const locations = createLocationsBesideTrail(80, 5);
    hiker.skipTime(180);
    await hiker.installation.deliverLocations(locations);
    expect(hiker.alertKinds).toEqual([]);
});

test('the count and the alert time survive a kill between any two fixes', async () => {
    await hiker.turnScreenOff();
    for (let fixIndex = 0; fixIndex < 6; fixIndex++) {
        hiker.installation.killProcess();
        await standBesideTrail(80, 1);
    }
    expect(hiker.alertKinds).toEqual(['offRoute']);
});

test('muting lasts until the hiker is well back on the trail', async () => {
    await standBesideTrail(80, 3);
    await hiker.hike.setAlertsMuted(true);
    await standBesideTrail(40, 5);
    await standBesideTrail(80, 200);
    await standBesideTrail(5, 1);
    await standBesideTrail(80, 3);
    expect(hiker.alertKinds).toEqual(['offRoute', 'backOnRoute', 'offRoute']);
});

test('a new threshold and the toggles apply to the next fix', async () => {
    await hiker.services.settings.updateSettings({ offRouteThresholdM: 20, beep: false });
    await standBesideTrail(30, 3);
    expect(hiker.phone.state.alerts).toMatchObject([
        { kind: 'offRoute', beep: false, vibrate: true },
    ]);
});

test('a full disk silences no alert', async () => {
    hiker.phone.updateState({ isDiskFull: true });
    await standBesideTrail(80, 3);
    expect(hiker.alertKinds).toEqual(['offRoute']);
});

test('a failure to sound stops no point from being stored', async () => {
    hiker.services.push.raiseAlert = () => Promise.reject(new Error('Audio session refused'));
    await hiker.hike.startRecording();
    await standBesideTrail(80, 21);
    expect(hiker.installation.backgroundErrors).toHaveLength(1);
    expect((await hiker.saveRecording()).pointCount).toBe(3);
});
