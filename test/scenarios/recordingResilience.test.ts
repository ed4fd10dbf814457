import { TestHiker } from '../support/TestHiker';

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
    await hiker.hike.startRecording();
});

describe('a killed process', () => {
    test('continues the same segment from a runtime with no screen', async () => {
        await hiker.turnScreenOff();
        await hiker.walkAlong([[0, 203]], {
            afterFix: (walkedM) => walkedM % 25 === 0 && hiker.installation.killProcess(),
        });
        await hiker.openApp();
        const track = await hiker.saveRecording();
        expect(track.distanceM).toBeCloseTo(200, -1);
        expect(track.points.at(-1).segment).toBe(0);
    });

    test('restarts the location task at the next launch after a force-stop', async () => {
        hiker.phone.updateState({ isTaskRunning: false });
        await hiker.restartApp();
        expect(hiker.phone.state.isTaskRunning).toBe(true);
    });

    test('names the gap that a force-stop has left', async () => {
        await hiker.standStill(1);
        const firstStartMs = hiker.phone.state.timeMs;
        hiker.skipTime(719);
        await hiker.restartApp();
        await hiker.standStill(1);
        expect(hiker.hike.recorder.status.gap).toEqual({ firstStartMs, totalS: 720 });
    });
});

describe('a full disk', () => {
    beforeEach(async () => {
        hiker.phone.updateState({ isDiskFull: true });
        await hiker.standStill(31);
    });

    test('is reported in the status and by one alert', () => {
        expect(hiker.hike.recorder.status.hasWriteFailed).toBe(true);
        expect(hiker.alertKinds).toEqual(['writeFailure']);
    });

    test('loses no point once there is space again', async () => {
        hiker.phone.updateState({ isDiskFull: false });
        await hiker.standStill(10);
        await hiker.restartApp();
        expect((await hiker.saveRecording()).points).toHaveLength(5);
    });

    test('makes Save fail and keeps the recording', async () => {
        await expect(hiker.hike.saveRecording('Hike')).rejects.toThrow('disk is full');
        expect(hiker.hike.recorder.status.pointCount).toBe(4);
    });
});

describe('the status notification', () => {
    test('uses the chosen language and units in a runtime with no screen', async () => {
        await hiker.services.settings.updateSettings({ language: 'de', units: 'imperial' });
        await hiker.walkTo([0, 2000]);
        await hiker.turnScreenOff();
        hiker.installation.killProcess();
        await hiker.standStill(1);
        expect(hiker.phone.state.statusNotification).toMatchObject({
            title: 'Tour wird aufgezeichnet',
            body: expect.stringMatching(/^0:26:4\d · 1,2\smi$/),
        });
    });

    test('says that a paused hike is paused', async () => {
        await hiker.hike.setPaused(true);
        expect(hiker.phone.state.statusNotification.title).toBe('Recording paused');
    });

    test('is removed when the recording is saved', async () => {
        await hiker.standStill(1);
        await hiker.saveRecording();
        expect(hiker.phone.state.statusNotification).toBeNull();
    });
});

describe('the stall warning', () => {
    test('stays silent while usable fixes arrive', async () => {
        await hiker.standStill(900);
        expect(hiker.alertKinds).toEqual([]);
    });

    test('fires once after the process has died', async () => {
        await hiker.standStill(100);
        hiker.installation.killProcess();
        hiker.skipTime(240);
        hiker.skipTime(3600);
        expect(hiker.alertKinds).toEqual(['stall']);
    });

    test('fires once when only unusable fixes arrive', async () => {
        await hiker.standStill(900, { accuracy: 80 });
        expect(hiker.alertKinds).toEqual(['stall']);
    });
});

describe('a paused hike', () => {
    beforeEach(async () => {
        await hiker.standStill(10);
        await hiker.hike.setPaused(true);
        await hiker.restartApp();
        hiker.skipTime(12 * 3600);
    });

    test('is silent and uses no location', () => {
        expect(hiker.phone.state).toMatchObject({ alerts: [], isTaskRunning: false });
    });

    test('reports no gap after it is resumed', async () => {
        await hiker.hike.setPaused(false);
        await hiker.standStill(1);
        expect(hiker.hike.recorder.status.gap).toBeNull();
    });
});

test.each([
    ['an inaccurate fix', () => hiker.standStill(1, { accuracy: 60 })],
    ['a pause', () => hiker.hike.setPaused(true)],
])('a gap that ends with %s is named', async (_description, endGap) => {
    await hiker.standStill(1);
    hiker.skipTime(3600);
    await endGap();
    expect(hiker.hike.recorder.status.gap.totalS).toBeCloseTo(3600, -1);
});
