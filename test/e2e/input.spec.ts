import { expect, test } from './support/fixtures';
import { SUMMIT } from './support/sampleHike';

test.beforeEach(({ app }) => app.startWithSample());

async function openSummitEditor(app) {
    await app.openTab('tabs.waypoints');
    await app.tapRow('sample.summit');
    await app.tap('waypoint.edit');
}

test('the back button asks before it discards typed text', async ({ app }) => {
    await app.openTool('coordinates.title');
    await app.fillField('coordinates.label', '45.5');
    await app.pressBackButton();
    await app.tap('common.discard');
    await expect(app.sheet).toBeHidden();
});

test('the editor asks before it discards the coordinates that opened it', async ({ app }) => {
    await app.openTool('coordinates.title');
    await app.fillField('coordinates.label', '45.5, 14.1');
    await app.tap('common.continue');
    await expect(app.getByRole('dialog', 'waypoint.newTitle')).toBeVisible();
    await app.pressBackButton();
    await expect(app.getByRole('alertdialog', 'confirm.discardTitle')).toBeVisible();
});

test('a link waits until the typed coordinates are saved as a waypoint', async ({ app }) => {
    await app.openTool('coordinates.title');
    await app.fillField('coordinates.label', '45.5, 14.1');
    await app.openLink('geo:45.46,14.02');
    await app.tap('common.continue');
    await app.tap('common.save');
    await expect(app.sheet).toContainText('45.46000, 14.02000');
});

test('the name of a recording is kept when its save sheet closes', async ({ app }) => {
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(30);
    await app.tap('recording.stop');
    await app.fillField('common.name', 'Ridge walk');
    await app.tap('recording.keep');
    await app.tap('recording.stop');
    await expect(app.getByRole('textbox', 'common.name')).toHaveValue('Ridge walk');
});

test('Save scrolls to an invalid field', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await openSummitEditor(app);
    await app.fillField('coordinates.label', '95, 14');
    await app.getByRole('radio', 'colour.white').scrollIntoViewIfNeeded();
    const error = app.getText('coordinates.problem.latitudeRange');
    // A real click would make Playwright scroll the sticky header's container first.
    await app.getByRole('button', 'common.save').dispatchEvent('click');
    await expect(error).toBeInViewport({ ratio: 1 });
});

test('saving a waypoint keeps a shared pin at another position', async ({ app }) => {
    await app.openLink(`geo:${SUMMIT.lat + 0.002},${SUMMIT.lon}`);
    await app.closeSheet();
    await openSummitEditor(app);
    await app.tap('common.save');
    await expect(app.getByRole('button', 'waypoint.edit')).toBeVisible();
    await app.closeSheet();
    await app.openTab('map.title');
    await app.map.waitUntilIdle();
    expect(await app.map.countDrawnFeatures('highlight-disc')).toBe(1);
});

test('a double tap opens one file picker', async ({ app }) => {
    await app.openTab('tabs.tracks');
    const choosers = [];
    app.page.on('filechooser', (chooser) => choosers.push(chooser));
    await app.getByRole('button', 'import.title').dblclick();
    await expect.poll(() => choosers.length).toBeGreaterThan(0);
    await choosers[0].setFiles('assets/sample/zbevnica.gpx');
    await app.tap('common.done');
    expect(choosers).toHaveLength(1);
});
