import { HUT_APPROACH_GPX, TRUNCATED_GPX, VALLEY_ROUTE_GPX } from '../support/gpxFiles';
import { captureScreen } from './captureScreen';
import { expect, test } from './fixtures';

test('empty lists, settings and help', async ({ app }) => {
    await app.startEmpty({});
    await app.openTab('tabs.tracks');
    await captureScreen(app, 'help-01-tracks-empty');
    await app.openTab('tabs.waypoints');
    await captureScreen(app, 'help-02-waypoints-empty');
    await app.openTab('tabs.offline');
    await captureScreen(app, 'help-03-offline-empty');
    await app.openTab('settings.title');
    await captureScreen(app, 'help-04-settings');
    await app.getText('about.title').scrollIntoViewIfNeeded();
    await captureScreen(app, 'help-05-settings-end');
    await app.tap('guide.title');
    await captureScreen(app, 'help-06-guide');
    await app.tap('guide.topic.following.title');
    await captureScreen(app, 'help-07-guide-page');
    await app.tap('common.back');
    await app.tap('common.back');
    await app.tap('about.title');
    await captureScreen(app, 'help-08-about');
    await app.tap('about.licences');
    await captureScreen(app, 'help-09-licences');
});

test('tracks, files and backup', async ({ app }) => {
    await app.startWithSample();
    await app.openTab('tabs.tracks');
    await app.chooseFiles('import.title', {
        'hut.gpx': HUT_APPROACH_GPX,
        'valley.gpx': VALLEY_ROUTE_GPX,
        'ridge.gpx': TRUNCATED_GPX,
    });
    await expect(app.sheet).toBeVisible();
    await captureScreen(app, 'tracks-01-import');
    await app.tap('common.done');
    await captureScreen(app, 'tracks-02-list');
    await app.tap('tracks.actions', { name: 'Hut approach' });
    await captureScreen(app, 'tracks-03-actions');
    await app.tap('tracks.rename');
    await captureScreen(app, 'tracks-04-rename');
    await app.closeSheet();
    await app.tapRow('sample.track');
    await captureScreen(app, 'tracks-05-detail');
    await app.tap('common.back');
    await app.openTab('settings.title');
    await app.tap('backup.title');
    await captureScreen(app, 'tracks-06-backup');
    const backup = await app.downloadFile('backup.create');
    await app.chooseFiles('backup.chooseFile', { [backup.name]: backup.content });
    await captureScreen(app, 'tracks-07-restore');
    await app.tapRow('backup.mergeHint');
    await expect(app.getByRole('button', 'common.done')).toBeInViewport();
    await captureScreen(app, 'tracks-08-restored');
    await app.tap('common.done');
    // A real operation would finish before the capture.
    await app.page.evaluate(async () => {
        const { events } = await window.simulator.getCoreServices();
        events.emit('operationChanged', { kind: 'backup', progress: 0.4 });
    });
    await captureScreen(app, 'tracks-09-progress');
});

test('waypoints, weather and compass', async ({ app }) => {
    await app.startWithSample();
    await app.openTab('tabs.waypoints');
    await captureScreen(app, 'waypoints-01-list');
    await app.tapRow('sample.summit');
    await captureScreen(app, 'waypoints-02-sheet');
    await app.tap('waypoint.edit');
    await captureScreen(app, 'waypoints-03-editor');
    await app.tap('common.save');
    await app.updatePhone({ isOnline: false });
    await app.tap('weather.title');
    await captureScreen(app, 'waypoints-04-weather-offline');
    await app.updatePhone({ isOnline: true });
    await captureScreen(app, 'waypoints-05-weather');
    await app.page.locator('[aria-expanded]').nth(1).click();
    await app.page
        .getByText(/^UV \d/)
        .nth(3)
        .scrollIntoViewIfNeeded();
    await captureScreen(app, 'waypoints-05-weather-hours');
    await app.getText('about.weatherCredit').scrollIntoViewIfNeeded();
    await captureScreen(app, 'waypoints-06-weather-end');
    await app.tap('common.back');
    await app.tapRow('sample.summit');
    await app.tap('waypoint.navigate');
    await app.tap('common.done');
    await app.advanceTime(450);
    await captureScreen(app, 'waypoints-07-go-to');
    await app.tap('compass.title');
    await captureScreen(app, 'waypoints-08-compass');
    await app.updatePhone({ compass: 'disturbed', headingDeg: 20 });
    await app.callSimulator('updateState', { signal: 'lost' });
    await app.advanceTime(120);
    await expect(app.getText('signal.stale', { age: `2 ${app.t('unit.min')}` })).toBeVisible();
    await captureScreen(app, 'waypoints-09-compass-warnings');
    await app.openLink('geo:45.4641,14.0205?z=15');
    await captureScreen(app, 'waypoints-10-pin');
    await app.closeSheet();
    await app.openTool('coordinates.title');
    await app.fillField('coordinates.label', '95.1, 14');
    await app.tap('common.continue');
    await expect(app.getText('coordinates.problem.latitudeRange')).toBeVisible();
    await captureScreen(app, 'waypoints-11-coordinates');
});
