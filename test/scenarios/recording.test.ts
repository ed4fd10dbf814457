import { ORIGIN_UNDULATION_M, TestHiker } from '../support/TestHiker';

let hiker;
beforeEach(async () => {
    hiker = await TestHiker.create();
    await hiker.hike.startRecording();
});

const countSegments = ({ points }) => new Set(points.map((point) => point.segment)).size;

describe('points', () => {
    test('a walk stores a point every 5 m', async () => {
        await hiker.walkTo([0, 130], { speed: 1.3 });
        const track = await hiker.saveRecording();
        expect(track.distanceM / (track.pointCount - 1)).toBeCloseTo(5.2, 1);
    });

    test('a rest stores a point every 10 s', async () => {
        await hiker.standStill(61);
        expect((await hiker.saveRecording()).pointCount).toBe(7);
    });

    test.each([
        [25, 1],
        [25.1, 0],
        [0, 0],
    ])('a fix with accuracy %d m stores %d points', async (accuracy, expectedCount) => {
        await hiker.standStill(1, { accuracy });
        expect(hiker.hike.recorder.status.pointCount).toBe(expectedCount);
    });

    test.each([
        ['reported', 0.05],
        ['missing', 0],
    ])('drift during a rest adds almost no distance when speed is %s', async (_label, speed) => {
        hiker.driftSigmaM = 3;
        await hiker.standStill(1800, { speed });
        expect((await hiker.saveRecording()).distanceM).toBeLessThan(10);
    });

    test('a position spike adds no distance', async () => {
        await hiker.walkTo([0, 100]);
        hiker.jumpTo([400, 100]);
        await hiker.standStill(2);
        hiker.jumpTo([0, 100]);
        await hiker.walkTo([0, 200]);
        expect((await hiker.saveRecording()).distanceM).toBeCloseTo(197, -1);
    });

    test('a bus ride is kept', async () => {
        await hiker.walkTo([0, 50]);
        await hiker.walkTo([0, 2050], { speed: 25 });
        expect((await hiker.saveRecording()).distanceM).toBeCloseTo(2049, -1);
    });

    test('a wrong first position adds no distance once the right one persists', async () => {
        hiker.jumpTo([30_000, 0]);
        await hiker.standStill(1);
        hiker.jumpTo([0, 0]);
        await hiker.walkTo([0, 115]);
        expect((await hiker.saveRecording()).distanceM).toBeCloseTo(100, -1);
    });

    test('a fix from before Record is dropped', async () => {
        const location = hiker.createLocation();
        await hiker.installation.deliverLocations([
            { ...location, timestamp: location.timestamp - 5000 },
        ]);
        expect(hiker.hike.recorder.status.pointCount).toBe(0);
    });

    test('a fix dated far in the future does not block later ones', async () => {
        await hiker.installation.deliverLocations([
            { ...hiker.createLocation(), timestamp: Date.UTC(2046, 0) },
        ]);
        await hiker.standStill(11);
        expect(hiker.hike.recorder.status.pointCount).toBe(2);
    });

    test('a shuffled and repeated delivery is stored once, in order', async () => {
        const locations = Array.from({ length: 21 }, () => hiker.createLocation());
        await Promise.all([
            hiker.installation.deliverLocations([...locations].reverse()),
            hiker.installation.deliverLocations(locations),
        ]);
        const { points } = await hiker.saveRecording();
        expect(points.map((point) => point.timeMs)).toEqual(
            [0, 10, 20].map((index) => locations[index].timestamp),
        );
    });
});

describe('heights', () => {
    test.each([
        ['android', 'task', 1000 - ORIGIN_UNDULATION_M],
        ['android', 'watch', 1000 - ORIGIN_UNDULATION_M],
        ['ios', 'task', 1000 - ORIGIN_UNDULATION_M],
        ['ios', 'watch', 1000],
    ])('a fix of 1000 m from the %s %s is stored as %d m', async (system, source, expectedM) => {
        const user = await TestHiker.create({
            phoneState: { system, isServiceRefused: source === 'watch' },
        });
        await user.hike.startRecording();
        await user.standStill(1);
        expect((await user.saveRecording()).points[0].eleM).toBeCloseTo(expectedM, 1);
    });

    test('a missing height is stored as null', async () => {
        await hiker.standStill(1, { altitude: 0 });
        expect((await hiker.saveRecording()).points[0].eleM).toBeNull();
    });
});

describe('segments', () => {
    test('the distance covered during a pause is not counted', async () => {
        await hiker.walkTo([0, 103]);
        await hiker.hike.setPaused(true);
        await hiker.walkTo([0, 500]);
        await hiker.hike.setPaused(false);
        await hiker.walkTo([0, 603]);
        const track = await hiker.saveRecording();
        expect(countSegments(track)).toBe(2);
        expect(track.distanceM).toBeCloseTo(200, -1);
    });

    test('a fix taken before a pause is kept when it is delivered after it', async () => {
        const location = hiker.createLocation();
        await hiker.hike.setPaused(true);
        hiker.phone.updateState({ isTaskRunning: true });
        await hiker.installation.deliverLocations([location]);
        expect(hiker.hike.recorder.status.pointCount).toBe(1);
    });

    test.each([
        [29, 1],
        [30, 2],
    ])('%d minutes without a fix leave %d segments', async (minutes, expectedCount) => {
        await hiker.standStill(1);
        hiker.skipTime(minutes * 60);
        await hiker.standStill(1);
        expect(countSegments(await hiker.saveRecording())).toBe(expectedCount);
    });
});

describe('commands', () => {
    test('a second Record continues the same recording', async () => {
        const { trackId } = hiker.hike.recorder.status;
        await Promise.all([hiker.hike.startRecording(), hiker.hike.startRecording()]);
        expect(hiker.hike.recorder.status.trackId).toBe(trackId);
    });

    test('a double tap on Save stores one track, named after the date', async () => {
        await hiker.walkTo([0, 20]);
        await Promise.all([hiker.hike.saveRecording(''), hiker.hike.saveRecording('')]);
        expect(await hiker.services.tracks.listTracks()).toMatchObject([
            { name: '4 July 2026', kind: 'recorded' },
        ]);
    });

    test('Save without points stores nothing and keeps recording', async () => {
        expect(await hiker.hike.saveRecording('Empty')).toBeNull();
        expect(hiker.hike.recorder.status.state).toBe('recording');
    });

    test('Discard removes the points from the database', async () => {
        await hiker.walkTo([0, 50]);
        await hiker.hike.discardRecording();
        expect(await hiker.services.database.query('SELECT * FROM trackPoints')).toEqual([]);
    });

    test('moving time excludes a rest', async () => {
        await hiker.walkTo([0, 250]);
        await hiker.standStill(600, { speed: 0.05 });
        const { durationS, movingS } = await hiker.saveRecording();
        expect(durationS).toBeGreaterThan(790);
        expect(Math.abs(movingS - 200)).toBeLessThan(15);
    });
});
