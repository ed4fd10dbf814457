import { ALL_PERMISSIONS } from '../../dev/standIns/SimulatedPhone';
import { offsetPosition } from '../../src/geo/sphere';
import { createGpx, createTrackElement } from '../support/gpxFiles';
import { expect, test } from './support/fixtures';
import { SUMMIT, TRAILHEAD } from './support/sampleHike';

const listAlertKinds = async (app) => (await app.getPhoneState()).alerts.map((alert) => alert.kind);

test('the sample hike is followed, strayed from, finished and saved', async ({ app }) => {
    await app.startWithSample({});
    await app.openSampleTrack();
    await app.tap('tracks.follow');
    await app.tap('common.continue');
    await app.tapSystemButton('While using the app');
    await app.tap('common.done');
    await app.startRecording();
    await app.advanceTime(1000, 100);
    await expect(app.strip).toContainText(/5\.0km to go.*On route/);

    await app.callSimulator('strayFromPath');
    await app.advanceTime(70, 5);
    await expect(app.strip).toContainText('m off route');
    await app.callSimulator('updateState', { detour: null });
    await app.advanceTime(4000, 200);
    await app.tap('guidance.stopAndSave');
    await app.fillField('common.name', 'My loop');
    await app.tap('common.save');

    await app.openTab('tabs.tracks');
    await expect(
        app.page.getByRole('button', { name: /Recorded.*My loop 6\.[34]\skm/ }),
    ).toBeVisible();
    expect(await listAlertKinds(app)).toEqual(['offRoute', 'backOnRoute', 'arrival']);
});

test('the simulated hiker walks without the simulator being opened', async ({ app }) => {
    await app.install(ALL_PERMISSIONS, {});
    await app.tap('welcome.loadSample');
    await app.followSample();
    await expect(app.strip).toContainText(/(6\.[012]|5\.\d)km to go/);
});

test('check 2: a recording continues with the screen off and after a kill', async ({ app }) => {
    await app.startEmpty();
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.updatePhone({ isScreenOn: false });
    await app.advanceTime(300, 10);
    await app.killApp({ isForceStop: false });
    await app.advanceTime(100, 10);
    await app.tapSystemButton('Recording your hike');

    await expect(app.statsBar.getByRole('group', { name: /^Distance 5[012]\d m$/ })).toBeVisible();
    await expect(app.page.getByRole('alert')).toBeHidden();
    expect((await app.getPhoneState()).statusNotification.body).toMatch(/^0:06:40 · 5[012]\d\sm$/);
    await expect.poll(() => app.map.countDrawnFeatures('recording-')).toBeGreaterThan(0);
});

test('after a force-stop the recording continues and names the gap', async ({ app }) => {
    await app.startEmpty();
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(200);
    await app.tap('recording.stop');
    await app.killApp({ isForceStop: true });
    await app.advanceTime(720);
    await app.tapSystemButton('Open Tarnway');
    await expect(app.statsBar).toContainText(/No GPS for 12\smin/);
    await app.advanceTime(5);
    await expect(app.page.getByRole('alert')).toContainText(/Gap in your track: 12\smin/);
});

test('check 5: the third fix 80 m off route beeps and vibrates with the screen off', async ({
    app,
}) => {
    await app.startEmpty();
    await app.openTab('tabs.tracks');
    await app.chooseFiles('import.title', {
        'north.gpx': createGpx(
            createTrackElement('North', [TRAILHEAD, offsetPosition(TRAILHEAD, 0, 2000)]),
        ),
    });
    await app.tap('import.openTrack');
    await app.tap('tracks.follow');
    await app.tap('common.done');
    await app.advanceTime(100);
    await app.updatePhone({ isScreenOn: false });
    await app.callSimulator('placeHiker', offsetPosition(TRAILHEAD, -80, 130));
    await app.advanceTime(2, 1);
    expect(await listAlertKinds(app)).toEqual([]);
    await app.advanceTime(1);
    expect((await app.getPhoneState()).alerts).toMatchObject([
        { kind: 'offRoute', beep: true, vibrate: true },
    ]);
    await app.tapSystemButton('Off route');
    await expect(app.strip).toContainText(/(7[89]|8[012])m off routeTrail is to the east/);
});

test('check 10: navigation to a waypoint stops by itself within 20 m', async ({ app }) => {
    await app.startWithSample();
    await app.map.clickPoints([await app.map.getScreenPoint(SUMMIT)]);
    await app.tap('waypoint.navigate');
    await app.tap('common.done');
    await app.advanceTime(575);
    await expect(app.strip).toContainText(/3\dm to go.*33\d°\sN/);
    await app.advanceTime(12);
    await expect(app.strip).toContainText('You have arrived');
    expect((await app.getPhoneState()).isTaskRunning).toBe(false);
});

test('stopping guidance can be undone', async ({ app }) => {
    await app.startWithSample();
    await app.followSample();
    await app.advanceTime(1000);
    await app.tap('guidance.reverse');
    await app.tap('guidance.stop');
    await expect(app.strip).toBeHidden();
    await app.tap('common.undo');
    await expect(app.strip).toContainText('1.3km to go');
});

test('Retrace says why it needs a recording and then leads back along it', async ({ app }) => {
    await app.startWithSample();
    await app.followSample();
    await app.tap('guidance.retrace');
    await expect(app.getText('guidance.noRecording')).toBeVisible();
    await app.startRecording();
    await app.advanceTime(1000);
    await app.tap('guidance.retrace');
    await expect(app.strip).toContainText('1.3km to go');
});

test('without a recent fix the strip does not say "On route"', async ({ app }) => {
    await app.startWithSample();
    await app.followSample();
    await app.advanceTime(60);
    await app.callSimulator('updateState', { signal: 'lost' });
    await app.advanceTime(120);
    await expect(app.strip).toContainText(/No GPS for 2\smin/);
    await expect(app.strip).not.toContainText('On route');
});

test('an unexpected error shows a way back while the recording continues', async ({ app }) => {
    await app.startEmpty();
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.breakTrackQueries();
    await app.openTab('tabs.tracks');
    await expect(app.getText('error.stillRecording')).toBeVisible();
    await app.advanceTime(120);
    await app.tap('error.backToMap');
    await expect(app.statsBar.getByRole('group', { name: /^Distance 1[456]\d m$/ })).toBeVisible();
    expect(app.consoleErrors.splice(0).join()).toContain('thumbnailPath');
});
