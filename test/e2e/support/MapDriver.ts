import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

const SETTLE_MS = 900;
const GRID_COLOR = [0xe4, 0xec, 0xea];

/** Reads and operates the front map. */
export class MapDriver {
    private pendingRequestCount = 0;
    private lastActivityMs = 0;

    constructor(private readonly page: Page) {
        const countRequest = (change) => (request) => {
            if (request.resourceType() !== 'fetch') return;
            this.pendingRequestCount = Math.max(0, this.pendingRequestCount + change);
            this.lastActivityMs = Date.now();
        };
        page.on('request', countRequest(1));
        page.on('requestfinished', countRequest(-1));
        page.on('requestfailed', countRequest(-1));
        page.on('domcontentloaded', () => (this.pendingRequestCount = 0));
    }

    get container() {
        return this.page.locator('.maplibregl-map').filter({ visible: true }).last();
    }

    /** Waits until the map has drawn and neither it nor the network has been active for a moment. */
    async waitUntilIdle() {
        this.lastActivityMs = Date.now();
        const measureIdleMs = async () => {
            const isDrawn = await this.container.evaluate(({ map }) =>
                Boolean(map?.getLayer('grid') && map.loaded() && !map.isMoving()),
            );
            if (!isDrawn || this.pendingRequestCount > 0) this.lastActivityMs = Date.now();
            return Date.now() - this.lastActivityMs;
        };
        await expect.poll(measureIdleMs, { intervals: [100] }).toBeGreaterThan(SETTLE_MS);
    }

    getCamera() {
        return this.container.evaluate(({ map }) => ({
            lat: map.getCenter().lat,
            lon: map.getCenter().lng,
            zoom: map.getZoom(),
            bearingDeg: map.getBearing(),
        }));
    }

    /** `originalEvent` makes the app treat the move as a gesture. */
    async jumpTo({ lat, lon, zoom }) {
        await this.container.evaluate(
            ({ map }, options) => void map.jumpTo(options, { originalEvent: {} }),
            {
                center: [lon, lat],
                zoom,
            },
        );
        await this.waitUntilIdle();
    }

    getScreenPoint({ lat, lon }) {
        return this.container.evaluate(
            ({ map }, lngLat) => ({ ...map.project(lngLat) }),
            [lon, lat],
        );
    }

    countDrawnFeatures(layerIdPrefix) {
        return this.container.evaluate(
            ({ map }, prefix) =>
                map?.queryRenderedFeatures().filter(({ layer }) => layer.id.startsWith(prefix))
                    .length,
            layerIdPrefix,
        );
    }

    /** The share of the screen's central area that shows the blank grid instead of tiles. */
    async measureBlankFraction() {
        const { data, width, height } = await this.captureCenter();
        let blankCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
            if (GRID_COLOR.every((channel, index) => Math.abs(data[offset + index] - channel) <= 1))
                blankCount++;
        }
        return blankCount / (width * height);
    }

    /** The share of pixels that belong to a faint line one pixel wide, such as a contour. */
    async measureSharpness() {
        const { data, width, height } = await this.captureCenter();
        let linePixelCount = 0;
        for (let offset = 6; offset < data.length - 4; offset += 4) {
            const blueDepth = Math.min(data[offset - 4], data[offset + 4]) - data[offset];
            if (blueDepth > 8 && data[offset] > 100) linePixelCount++;
        }
        return linePixelCount / (width * height);
    }

    private async captureCenter() {
        return PNG.sync.read(
            await this.page.screenshot({ clip: { x: 70, y: 250, width: 250, height: 300 } }),
        );
    }

    async drag(from, to, { holdMs = 0, button = 'left' } = {}) {
        await this.page.mouse.move(from.x, from.y);
        await this.page.mouse.down({ button });
        await this.page.waitForTimeout(holdMs);
        await this.page.mouse.move(to.x, to.y, { steps: 6 });
        await this.page.mouse.up({ button });
    }

    async clickPoints(points) {
        for (const { x, y } of points) await this.page.mouse.click(x, y);
    }
}
