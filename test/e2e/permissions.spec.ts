import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startEmpty({}));

async function answerPrompt(app, answer) {
    await app.tap('common.continue');
    await app.tapSystemButton(answer);
}

async function changeSystemSetting(app, name) {
    await app.page.getByRole('checkbox', { name }).click();
    await app.tapSystemButton('Back to Tarnway');
}

test('after two refusals, the system settings continue the requested recording', async ({
    app,
}) => {
    await app.tap('recording.record');
    await answerPrompt(app, 'Don’t allow');
    await expect(app.getText('permission.title.denied')).toBeVisible();
    await answerPrompt(app, 'Don’t allow');
    await expect(app.getText('permission.title.blocked')).toBeVisible();
    await app.tap('permission.remedy.appSettings');
    await changeSystemSetting(app, 'Location permission');
    await app.tap('common.done');
    await expect(app.statsBar).toContainText(/Recording.*Waiting for GPS/);
});

test('the first refusal already links to the system settings', async ({ app }) => {
    await app.tap('map.followMe');
    await answerPrompt(app, 'Don’t allow');
    await app.tap('permission.remedy.appSettings');
    await expect(app.page.getByRole('checkbox', { name: 'Location permission' })).toBeVisible();
});

test('an approximate position does not start a recording', async ({ app }) => {
    await app.tap('recording.record');
    await answerPrompt(app, 'Approximate only');
    await expect(app.getText('permission.title.approximate')).toBeVisible();
    expect((await app.getPhoneState()).isTaskRunning).toBe(false);
});

test('a permission revoked during a hike is announced on the map', async ({ app }) => {
    await app.tap('recording.record');
    await answerPrompt(app, 'While using the app');
    await app.tap('common.done');
    await app.updatePhone({ isSettingsOpen: true });
    await changeSystemSetting(app, 'Location permission');
    await expect(app.getText('notice.locationLost')).toBeVisible();
});

test('refusing background location warns and offers to keep the screen on', async ({ app }) => {
    await app.tap('recording.record');
    await answerPrompt(app, 'While using the app');
    await app.getByRole('group', 'readiness.item.background.title').getByRole('button').click();
    await app.tapSystemButton('Don’t allow');
    await app.tap('common.done');
    await app.tap('map.stopFollowMe');
    await app.tap('settings.keepScreenOn');
    await expect.poll(async () => (await app.getPhoneState()).screenLockTags).toEqual(['map']);
});

test('the compass works without permission and is labelled magnetic', async ({ app }) => {
    await app.updatePhone({ headingDeg: 270 });
    await app.openTool('compass.title');
    await expect(app.page.getByText(/270°\sW/)).toBeVisible();
    await expect(app.getText('compass.reference.magnetic')).toBeVisible();
});
