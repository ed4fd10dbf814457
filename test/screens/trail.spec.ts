import { ALL_PERMISSIONS } from '../../dev/standIns/SimulatedPhone';
import { captureScreen } from './captureScreen';
import { expect, test } from './fixtures';

const DISTANT_POSITION = { lat: 45.5, lon: 14.1 };
const TOMORROW_MORNING_MS = new Date().setUTCHours(24 + 8, 0, 0, 0);

test('first launch and a guided hike', async ({ app }) => {
    await app.install({ timeMs: TOMORROW_MORNING_MS });
    await expect(app.getText('welcome.tagline')).toBeVisible();
    await captureScreen(app, 'trail-01-welcome');
    await app.tap('welcome.loadSample');
    await expect(app.statsBar).toBeVisible();
    await expect.poll(() => app.map.measureBlankFraction()).toBeLessThan(0.02);
    await captureScreen(app, 'trail-02-map');
    await app.tap('recording.record');
    await captureScreen(app, 'trail-03-permission');
    await app.tap('common.continue');
    await app.tapSystemButton('While using the app');
    await captureScreen(app, 'trail-04-readiness');
    await app.tap('common.done');
    await captureScreen(app, 'trail-05-waiting');
    await app.tap('recording.stop');
    await captureScreen(app, 'trail-06-empty-recording');
    await app.tap('recording.keep');
    await app.openSampleTrack();
    await app.tap('tracks.follow');
    await expect(app.strip).toBeVisible();
    await app.advanceTime(1200);
    const expandButton = app.getByRole('button', 'guidance.expand');
    if (await expandButton.isVisible()) await expandButton.click();
    await captureScreen(app, 'trail-07-strip-open');
    await app.tap('alerts.title');
    await captureScreen(app, 'trail-08-alerts');
    await app.closeSheet();
    await app.tap('guidance.collapse');
    await captureScreen(app, 'trail-09-strip-folded');
    await app.callSimulator('strayFromPath');
    await app.advanceTime(70);
    await captureScreen(app, 'trail-10-off-route');
    await app.tap('guidance.expand');
    await captureScreen(app, 'trail-11-off-route-open');
    await expect(app.getByRole('button', 'guidance.stop')).toBeInViewport({ ratio: 1 });
    await app.callSimulator('updateState', { detour: null });
    await app.advanceTime(100);
    await app.callSimulator('updateState', { signal: 'weak' });
    await app.advanceTime(5);
    await captureScreen(app, 'trail-12-weak-signal');
    await app.callSimulator('updateState', { signal: 'lost' });
    await app.advanceTime(300);
    await captureScreen(app, 'trail-13-no-signal');
    await app.callSimulator('updateState', { signal: 'good' });
    await app.advanceTime(20);
    await captureScreen(app, 'trail-14-gap');
    await app.tap('common.dismiss');
    await app.tap('recording.pause');
    await captureScreen(app, 'trail-15-paused');
    await app.tap('recording.resume');
    await expect(app.getByRole('button', 'recording.pause')).toBeVisible();
    await app.advanceTime(3500);
    await captureScreen(app, 'trail-16-arrived');
    await app.tap('guidance.stopAndSave');
    await captureScreen(app, 'trail-17-save');
    await app.tap('common.discard');
    await captureScreen(app, 'trail-18-confirm');
});

test('far from the trail', async ({ app }) => {
    await app.startWithSample();
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(60);
    await app.tap('recording.stop');
    await app.tap('common.save');
    await app.tap('common.dismiss');
    await app.callSimulator('placeHiker', DISTANT_POSITION);
    await app.advanceTime(20);
    await app.tap('map.menu');
    await app.tap('guidance.retrace');
    await captureScreen(app, 'far-01-distant-recording');
    await app.closeSheet();
    await app.openSampleTrack();
    await app.tap('tracks.follow');
    await expect(app.strip).toBeVisible();
    // The simulator moves the hiker to the start of new guidance; without a signal the app misses that.
    await app.callSimulator('updateState', { signal: 'lost' });
    await app.advanceTime(1);
    await app.callSimulator('placeHiker', DISTANT_POSITION);
    await app.callSimulator('updateState', { signal: 'good' });
    await app.advanceTime(5);
    await expect(app.getText('guidance.approaching')).toBeVisible();
    await captureScreen(app, 'far-02-approaching');
    const expandButton = app.getByRole('button', 'guidance.expand');
    if (await expandButton.isVisible()) await expandButton.click();
    await app.tap('guidance.stop');
    await captureScreen(app, 'far-03-undo');
});

test('permission states and failures', async ({ app }) => {
    await app.startWithSample({});
    const accessByState = {
        denied: { foreground: 'denied' },
        blocked: { foreground: 'blocked' },
        off: { isServiceEnabled: false },
        approximate: { isPrecise: false },
        expired: { foreground: 'undetermined' },
    };
    for (const [state, access] of Object.entries(accessByState)) {
        await app.updatePhone({ access: { ...ALL_PERMISSIONS.access, ...access } });
        await app.tap('recording.record');
        await captureScreen(app, `state-01-permission-${state}`);
        await app.tap('common.notNow');
    }
    await app.updatePhone({ ...ALL_PERMISSIONS, isServiceRefused: true });
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(200);
    await captureScreen(app, 'state-02-foreground-only');
    await app.updatePhone({ isDiskFull: true });
    await app.advanceTime(10);
    await captureScreen(app, 'state-03-disk-full');
    await app.updatePhone({ isDiskFull: false });
    await app.tap('common.retry');
    await app.updatePhone({
        isScreenOn: false,
        access: { ...ALL_PERMISSIONS.access, foreground: 'blocked' },
    });
    await app.updatePhone({ isScreenOn: true });
    await captureScreen(app, 'state-04-revoked');
    await app.tap('notice.fixLocation');
    await captureScreen(app, 'state-05-revoked-sheet');
    await app.tap('common.notNow');
    await app.breakTrackQueries();
    await app.openTab('tabs.tracks');
    await captureScreen(app, 'state-06-error');
    app.consoleErrors.length = 0;
});
