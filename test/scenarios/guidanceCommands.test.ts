import { getDistantRecordingM } from '../../src/services/guidance/GuidanceLauncher';
import { PATHS } from '../support/paths';
import { TestHiker, toPosition } from '../support/TestHiker';

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
});

const getStatus = () => hiker.hike.guide.status;

describe('go-to', () => {
    let waypoint;
    beforeEach(async () => {
        const { waypoints, guidanceLauncher } = hiker.services;
        waypoint = await waypoints.createWaypoint({ name: 'Spring', ...toPosition([200, 0]) });
        await guidanceLauncher.navigateToTarget(waypoints.toGuidanceTarget(waypoint));
    });

    test('reports distance and bearing', async () => {
        await hiker.walkTo([50, 0]);
        expect(getStatus()).toMatchObject({
            remainingM: expect.closeTo(150, 0),
            bearingDeg: expect.closeTo(90, 0),
        });
    });

    test('stops by itself within 20 m with the screen off', async () => {
        await hiker.turnScreenOff();
        await hiker.walkTo([179, 0]);
        expect(hiker.phone.state.isTaskRunning).toBe(true);
        await hiker.walkTo([181, 0]);
        expect(hiker.phone.state).toMatchObject({
            isTaskRunning: false,
            stallWarning: null,
            alerts: [{ kind: 'arrival' }],
        });
    });

    test('follows its waypoint when that is moved', async () => {
        await hiker.standStill(1);
        await hiker.services.waypoints.updateWaypoint(waypoint.id, toPosition([0, 500]));
        expect(getStatus().remainingM).toBeCloseTo(500, 0);
    });

    test('stops when its waypoint is deleted', async () => {
        await hiker.services.waypoints.deleteWaypoint(waypoint.id);
        expect(getStatus()).toBeNull();
    });
});

describe('back to start', () => {
    async function returnToStart(mode) {
        const { guidanceLauncher } = hiker.services;
        await hiker.hike.startRecording();
        await hiker.walkAlong([
            [0, 300],
            [400, 300],
        ]);
        await guidanceLauncher.returnToStart(await guidanceLauncher.findReturnPath(), mode);
        await hiker.standStill(1);
    }

    test.each([
        ['retrace', 697],
        ['direct', 499],
    ])('%s is %d m long', async (mode, expectedM) => {
        await returnToStart(mode);
        expect(getStatus().remainingM).toBeCloseTo(expectedM, -1);
    });

    test('the recording continues while it is retraced', async () => {
        await returnToStart('retrace');
        await hiker.walkAlong([
            [0, 300],
            [0, 0],
        ]);
        expect(getStatus().state).toBe('arrived');
        expect(hiker.hike.recorder.status.distanceM).toBeGreaterThan(1380);
    });

    test('there is no path without a recording', async () => {
        await hiker.followPath(PATHS.straight);
        expect(await hiker.services.guidanceLauncher.findReturnPath()).toBeNull();
    });

    test('the last saved recording counts as distant only from far away', async () => {
        await hiker.hike.startRecording();
        await hiker.walkTo([0, 100]);
        await hiker.saveRecording();
        const path = await hiker.services.guidanceLauncher.findReturnPath();
        expect(getDistantRecordingM(path, toPosition([500, 50]))).toBeNull();
        expect(getDistantRecordingM(path, toPosition([9000, 50]))).toBeCloseTo(9000, -1);
    });
});

describe('following', () => {
    let trackId;
    beforeEach(async () => {
        trackId = await hiker.followPath(PATHS.straight);
        await hiker.walkTo([0, 402]);
    });

    test.each([
        ['stopping', () => hiker.hike.replaceGuidance(null)],
        ['replacing', () => hiker.followPath(PATHS.loop)],
    ])('undo after %s restores the track and its progress', async (_action, endGuidance) => {
        await endGuidance();
        await hiker.hike.undoGuidanceReplacement();
        await hiker.restartApp();
        expect(getStatus()).toMatchObject({
            subjectId: trackId,
            remainingM: expect.closeTo(600, -1),
        });
    });

    const HUT = { name: 'Hut', subjectId: null, ...toPosition([900, 0]) };
    test.each([
        ['stop', () => hiker.hike.replaceGuidance(null)],
        ['go-to', () => hiker.services.guidanceLauncher.navigateToTarget(HUT)],
    ])('undo after a repeated %s restores the track', async (_command, runCommand) => {
        await runCommand();
        await runCommand();
        await hiker.hike.undoGuidanceReplacement();
        expect(getStatus()).toMatchObject({ subjectId: trackId });
    });

    test('deleting the track stops guidance beyond undo', async () => {
        await hiker.services.tracks.deleteTrack(trackId);
        await hiker.hike.undoGuidanceReplacement();
        expect(getStatus()).toBeNull();
        expect(hiker.phone.state.isTaskRunning).toBe(false);
    });

    test('a night in a hut is silent and keeps the progress', async () => {
        await hiker.hike.setPaused(true);
        await hiker.walkTo([200, 402]);
        hiker.skipTime(10 * 3600);
        await hiker.restartApp();
        await hiker.hike.setPaused(false);
        expect(hiker.alertKinds).toEqual([]);
        expect(getStatus().remainingM).toBeCloseTo(600, -1);
    });
});

test('a second Retrace keeps the way back instead of leading to the turning point', async () => {
    const { guidanceLauncher } = hiker.services;
    const startRetrace = async () =>
        guidanceLauncher.returnToStart(await guidanceLauncher.findReturnPath(), 'retrace');
    await hiker.hike.startRecording();
    await hiker.walkTo([0, 600]);
    await startRetrace();
    await hiker.walkAlong([
        [0, 200],
        [90, 200],
    ]);
    await startRetrace();
    expect(getStatus().remainingM).toBeCloseTo(200, -2);
});
