import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { ALL_PERMISSIONS } from '../../../dev/standIns/SimulatedPhone';
import { createI18n } from '../../../src/i18n/createI18n';
import { MapDriver } from './MapDriver';

/** Operates the app by its accessible names, given as translation keys, and the simulator. */
export class AppDriver {
    readonly consoleErrors: string[] = [];
    readonly map: MapDriver;
    t;

    constructor(
        readonly page: Page,
        readonly server,
        language,
    ) {
        this.map = new MapDriver(page);
        this.setLanguage(language);
        page.on('pageerror', (error) => this.consoleErrors.push(String(error.stack)));
        page.on('console', (message) => {
            // Chromium logs every failed request; tests make those to the stand-in fail on purpose.
            const isFailedRequest = message.location().url.startsWith(server.url);
            if (message.type() === 'error' && !isFailedRequest)
                this.consoleErrors.push(message.text());
        });
    }

    setLanguage(language) {
        this.t = createI18n(language).t;
    }

    /** The simulated clock stands still between calls of `advanceTime`. */
    async install(phoneState = {}, simulatorState: object = { speedFactor: 0 }) {
        const entries = {
            standInServerUrl: this.server.url,
            phone: JSON.stringify(phoneState),
            simulator: JSON.stringify(simulatorState),
        };
        await this.page.addInitScript((initialEntries) => {
            if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
        }, entries);
        await this.page.goto('/');
    }

    async startEmpty(phoneState = ALL_PERMISSIONS) {
        await this.install(phoneState);
        await this.tap('welcome.startEmpty');
        await this.map.waitUntilIdle();
    }

    async startWithSample(phoneState = ALL_PERMISSIONS) {
        await this.install(phoneState);
        await this.tap('welcome.loadSample');
        await this.map.waitUntilIdle();
    }

    getByRole(role, key, values?) {
        return this.page.getByRole(role, { name: this.t(key, values), exact: true });
    }

    getText(key, values?) {
        return this.page.getByText(this.t(key, values)).filter({ visible: true }).last();
    }

    get sheet() {
        return this.page.getByRole('dialog');
    }

    get strip() {
        return this.getByRole('group', 'guidance.title');
    }

    get statsBar() {
        return this.getByRole('group', 'recording.statistics');
    }

    /** Hovering scrolls first; a scroll event that arrives during the press would cancel it. */
    async press(locator) {
        await locator.hover();
        await locator.click();
    }

    async tap(key, values?) {
        await this.press(this.getByRole('button', key, values));
    }

    /** Taps a list row, whose accessible name also holds its subtitle. */
    async tapRow(key) {
        await this.press(this.page.getByRole('button', { name: this.t(key) }).first());
    }

    async tapSystemButton(name) {
        await this.page.getByRole('main').getByRole('button', { name }).click();
    }

    pressBackButton() {
        return this.page.evaluate(() => void window.simulator.phone.backHandlers.at(-1)());
    }

    async openTab(key) {
        await this.getByRole('tab', key).click();
    }

    async fillField(key, text) {
        await this.page.getByRole('textbox', { name: this.t(key) }).fill(text);
    }

    async closeSheet() {
        await this.getByRole('button', 'common.close').click({ position: { x: 100, y: 5 } });
        await expect(this.sheet).toBeHidden();
    }

    async dragSlider(key, fraction) {
        const slider = this.getByRole('slider', key);
        await slider.hover();
        const box = await slider.boundingBox();
        await this.page.mouse.down();
        await this.page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, {
            steps: 4,
        });
        await this.page.mouse.up();
    }

    async chooseFiles(buttonKey, files: Record<string, string | Buffer>) {
        const chooser = this.page.waitForEvent('filechooser');
        await this.tap(buttonKey);
        const payloads = Object.entries(files).map(([name, content]) => ({
            name,
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(content),
        }));
        await (await chooser).setFiles(payloads);
    }

    async downloadFile(buttonKey) {
        const [download] = await Promise.all([
            this.page.waitForEvent('download'),
            this.tap(buttonKey),
        ]);
        return {
            name: download.suggestedFilename(),
            content: await readFile(await download.path()),
        };
    }

    async openSampleTrack() {
        await this.openTab('tabs.tracks');
        await this.tapRow('sample.track');
    }

    /** Also dismisses the readiness sheet that follows the first start. */
    async followSample() {
        await this.openSampleTrack();
        await this.tap('tracks.follow');
        await this.tap('common.done');
    }

    async startRecording() {
        await this.tap('recording.record');
        await expect(this.getByRole('button', 'recording.stop')).toBeVisible();
    }

    async openTool(key) {
        await this.tap('tools.title');
        await this.tapRow(key);
    }

    async advanceTime(seconds, fixesPerDelivery = seconds) {
        for (let elapsedS = 0; elapsedS < seconds; elapsedS += fixesPerDelivery) {
            await this.callSimulator('advanceTime', fixesPerDelivery);
        }
    }

    callSimulator(method, argument?) {
        return this.page.evaluate(
            ([name, value]) => window.simulator[name](value),
            [method, argument],
        );
    }

    updatePhone(changes) {
        return this.page.evaluate((state) => window.simulator.phone.updateState(state), changes);
    }

    getPhoneState() {
        return this.page.evaluate(() => window.simulator.phone.state);
    }

    openLink(url) {
        return this.page.evaluate((link) => window.simulator.phone.openLink(link), url);
    }

    /** Makes the next load of the track list fail, without affecting a recording. */
    breakTrackQueries() {
        return this.page.evaluate(async () => {
            const { database } = await window.simulator.getCoreServices();
            await database.run('ALTER TABLE tracks RENAME COLUMN thumbnailPath TO renamed');
        });
    }

    async killApp({ isForceStop }) {
        await Promise.all([
            this.page.waitForEvent('load'),
            this.callSimulator('killApp', { isForceStop }),
        ]);
        await this.page.waitForFunction(() => window.simulator);
    }
}
