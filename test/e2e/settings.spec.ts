import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startWithSample());

async function chooseArabic(app) {
    await app.openTab('settings.title');
    await Promise.all([
        app.page.waitForEvent('load'),
        app.page.getByRole('radio', { name: 'العربية' }).click(),
    ]);
    app.setLanguage('ar');
}

test('check 12: Arabic mirrors the layout and translates the guide', async ({ app }) => {
    const getLeftEdge = async (role, key) => (await app.getByRole(role, key).boundingBox()).x;
    expect(await getLeftEdge('button', 'map.menu')).toBe(12);
    await chooseArabic(app);
    expect([
        await getLeftEdge('button', 'map.menu'),
        await getLeftEdge('tab', 'settings.title'),
    ]).toEqual([330, 0]);
    await app.tap('map.menu');
    await app.tap('guide.title');
    await app.tap('guide.topic.firstSteps.title');
    await expect(app.page.getByText('اسحب لتحريك الخريطة')).toHaveCSS('direction', 'rtl');
});

test('a recording survives the reload for Arabic', async ({ app }) => {
    await app.tap('recording.record');
    await app.tap('common.done');
    await app.advanceTime(300);
    await chooseArabic(app);
    await expect(app.statsBar).toBeVisible();
    await app.advanceTime(100);
    await expect(app.statsBar.getByRole('group', { name: /^المسافة 5[012]\d م$/ })).toBeVisible();
});

test('in Arabic a slider has its maximum on the left', async ({ app }) => {
    await chooseArabic(app);
    await app.openTab('settings.title');
    await app.dragSlider('alerts.threshold', -0.02);
    await expect(app.getByRole('slider', 'alerts.threshold')).toHaveAttribute(
        'aria-valuenow',
        '500',
    );
});

test('imperial units reach the strip, the stats bar and the scale', async ({ app }) => {
    await app.openTab('settings.title');
    await app.getByRole('radio', 'settings.unitSystem.imperial').click();
    await app.followSample();
    await app.advanceTime(100);
    await expect(app.strip).toContainText(/3\.8mi to go.*\d\sft climb left/);
    await expect(app.statsBar).toContainText(/ft2\.9.*mph/);
    await expect(app.page.getByText(/^500\sft$/)).toBeVisible();
});

test('the strip leads to the alert settings, and Test alert obeys them', async ({ app }) => {
    await app.followSample();
    await app.tap('alerts.title');
    await app.dragSlider('alerts.threshold', 1.02);
    await expect(app.sheet).toContainText(/500\sm/);
    await app.getByRole('switch', 'alerts.beep').click();
    await app.tap('alerts.test');
    expect((await app.getPhoneState()).alerts).toMatchObject([
        { kind: 'test', beep: false, vibrate: true },
    ]);
});
