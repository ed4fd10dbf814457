import { readFileSync } from 'node:fs';
import { HUT_APPROACH_GPX, TRUNCATED_GPX, VALLEY_ROUTE_GPX } from '../support/gpxFiles';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const getTrackMenus = (app) => app.page.getByRole('button', { name: /^Actions for/ });

test('check 1: a fresh install has an empty track list with Record and Import', async ({ app }) => {
    await app.startEmpty({});
    await app.openTab('tabs.tracks');
    await expect(app.getText('tracks.emptyTitle')).toBeVisible();
    await expect(app.getByRole('button', 'recording.record')).toBeVisible();
    await expect(app.getByRole('button', 'import.title')).toBeVisible();
    await expect(getTrackMenus(app)).toHaveCount(0);
});

test('check 3: of three files, two are added and the malformed one is named', async ({ app }) => {
    await app.startEmpty();
    await app.openTab('tabs.tracks');
    await app.chooseFiles('import.title', {
        'hut.gpx': HUT_APPROACH_GPX,
        'broken.gpx': TRUNCATED_GPX,
        'valley.gpx': VALLEY_ROUTE_GPX,
    });
    await expect(app.sheet).toContainText(/Tracks added2.*broken\.gpxThe file is cut off/);
    await app.tap('common.done');
    await expect(getTrackMenus(app)).toHaveCount(2);
});

test('check 4: importing a file again skips all of its waypoints', async ({ app }) => {
    await app.startEmpty();
    await app.openTab('tabs.tracks');
    await app.chooseFiles('import.title', { 'hut.gpx': HUT_APPROACH_GPX });
    await app.tap('common.done');
    await app.chooseFiles('import.title', { 'hut.gpx': HUT_APPROACH_GPX });
    await expect(app.sheet).toContainText(/Waypoints added0.*Duplicate waypoints skipped2/);
});

test('check 11: merging a backup twice on another phone makes no duplicates', async ({
    app,
    browser,
}) => {
    await app.startWithSample();
    await app.tap('map.menu');
    await app.tap('backup.title');
    const backup = await app.downloadFile('backup.create');

    const otherPhone = new AppDriver(await browser.newPage(), app.server, 'en');
    await otherPhone.startEmpty();
    await otherPhone.openTab('settings.title');
    await otherPhone.tap('backup.title');
    for (const expectedSummary of [
        /Tracks added1.*Waypoints added3/,
        /Tracks added0.*Waypoints added0/,
    ]) {
        await otherPhone.chooseFiles('backup.chooseFile', { [backup.name]: backup.content });
        await otherPhone.tapRow('backup.mergeHint');
        await expect(otherPhone.sheet).toContainText(expectedSummary);
        await otherPhone.tap('common.done');
    }
    await otherPhone.tap('common.back');
    await otherPhone.openTab('tabs.tracks');
    await expect(getTrackMenus(otherPhone)).toHaveCount(1);
    await otherPhone.openTab('tabs.waypoints');
    await expect(otherPhone.getByRole('button', 'common.showOnMap')).toHaveCount(3);
    expect(otherPhone.consoleErrors).toEqual([]);
    await otherPhone.page.close();
});

test('first launch restores a backup and asks before it downloads the regions', async ({ app }) => {
    await app.install();
    await app.tap('backup.restoreTitle');
    await app.chooseFiles('backup.chooseFile', { 'hut.gpx': HUT_APPROACH_GPX });
    await expect(app.getText('backup.error.foreign')).toBeVisible();
    await app.chooseFiles('backup.chooseFile', {
        'backup.zip': readFileSync('test/fixtures/format-1/backup.zip'),
    });
    await app.tap('backup.restoreTitle');
    await expect(app.sheet).toContainText(/about 0\.8\sMB/);
    await app.tap('regions.download');
    await app.openTab('tabs.offline');
    await expect(app.getText('regions.state.complete')).toBeVisible();
});

test('a backup that is imported as a GPX file is offered for restoring', async ({ app }) => {
    await app.startEmpty();
    await app.openTab('tabs.tracks');
    await app.chooseFiles('import.title', {
        'backup.zip': readFileSync('test/fixtures/format-1/backup.zip'),
    });
    await app.tapRow('backup.mergeHint');
    await expect(app.sheet).toContainText(/Tracks added[1-9]/);
});

test('a renamed track is found by search and exported under its name', async ({ app }) => {
    await app.startWithSample();
    await app.openTab('tabs.tracks');
    await getTrackMenus(app).click();
    await app.tap('tracks.rename');
    await app.fillField('common.name', 'Ćićarija / autumn');
    await app.tap('common.save');
    await app.fillField('tracks.search', 'winter');
    await expect(app.getText('common.noResults')).toBeVisible();
    await app.fillField('tracks.search', 'cicarija');
    await getTrackMenus(app).click();
    expect((await app.downloadFile('common.export')).name).toBe('Ćićarija autumn.gpx');
});

test('the elevation chart can be scrubbed', async ({ app }) => {
    await app.startWithSample();
    await app.openSampleTrack();
    await app.getByRole('img', 'planner.profile').click({ position: { x: 10, y: 50 } });
    await expect(app.page.getByText(/^0\sm · 753\sm/)).toBeVisible();
});

test('deleting the followed track asks first and stops guidance', async ({ app }) => {
    await app.startWithSample();
    await app.followSample();
    await app.openSampleTrack();
    await app.tap('common.delete');
    await app.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getText('tracks.emptyTitle')).toBeVisible();
    expect((await app.getPhoneState()).isTaskRunning).toBe(false);
});
