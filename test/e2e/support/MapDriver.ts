import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

const SETTLE_MS = 600;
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

    async jumpTo({ lat, lon, zoom }) {
        await this.container.evaluate(({ map }, options) => void map.jumpTo(options), {
            center: [lon, lat],
            zoom,
        });
        await this.waitUntilIdle();
    }

    getScreenPoint({ lat, lon }) {
        return this.container.evaluate(
            ({ map }, lngLat) => ({ ...map.project(lngLat) }),
            [lon, lat],
        );
    }

    countDrawnFeatures(layerId) {
        return this.container.evaluate(
            ({ map }, id) => map.queryRenderedFeatures({ layers: [id] }).length,
            layerId,
        );
    }

    /** The share of the screen's central area that shows the blank grid instead of tiles. */
    async measureBlankFraction() {
        const { data, width, height } = PNG.sync.read(
            await this.page.screenshot({ clip: { x: 70, y: 250, width: 250, height: 300 } }),
        );
        let blankCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
            if (GRID_COLOR.every((channel, index) => Math.abs(data[offset + index] - channel) <= 1))
                blankCount++;
        }
        return blankCount / (width * height);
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
