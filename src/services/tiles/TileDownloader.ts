import PQueue from 'p-queue';
import type { Tile } from '../../geo/tileGrid';
import type { MapStyle } from '../../model/settings';
import type { TileResponse } from '../../ports/tiles';
import type { TileRecord } from '../../storage/tiles';
import type { FeatureContext } from '../context';
import { getProviderId, getTileUrl, type ProviderId } from './tileProviders';
import { getTileKey, type TileStore } from './TileStore';

export type TileOutcome =
    | { status: 'stored'; bytes: number }
    | { status: 'throttled'; retryAfterMs: number }
    | { status: 'cancelled' | 'refused' | 'serverError' | 'networkError' | 'storageError' };

export const TILE_PRIORITY = { visible: 2, revalidation: 1, region: 0 };

interface TileDemand {
    priority: number;
    /** Asked when a connection becomes free; a tile that nobody needs is not requested. */
    isNeeded(): boolean;
}

const CONNECTIONS_PER_PROVIDER = 4;
const DEFAULT_RETRY_AFTER_S = 30;
/** OpenStreetMap's tile policy requires at least seven days. */
const MIN_LIFETIME_S = 7 * 86_400;

/** Makes all tile requests, for browsing and for regions. */
export class TileDownloader {
    private readonly queues = new Map<MapStyle, PQueue>();
    private readonly inFlight = new Map<string, Promise<TileOutcome>>();
    private readonly throttledUntilMs = new Map<ProviderId, number>();

    constructor(
        private readonly context: FeatureContext,
        private readonly store: TileStore,
    ) {}

    /** Never rejects. A stored tile that has not expired is not requested again. */
    downloadTile(
        style: MapStyle,
        tile: Tile,
        { priority, isNeeded }: TileDemand,
    ): Promise<TileOutcome> {
        const queue =
            this.queues.get(style) ?? new PQueue({ concurrency: CONNECTIONS_PER_PROVIDER });
        this.queues.set(style, queue);
        return queue.add(
            async (): Promise<TileOutcome> =>
                isNeeded() ? this.shareRequest(style, tile) : { status: 'cancelled' },
            { priority },
        );
    }

    private shareRequest(style: MapStyle, tile: Tile): Promise<TileOutcome> {
        const tileKey = getTileKey(style, tile);
        const outcome =
            this.inFlight.get(tileKey) ??
            this.refreshTile(style, tile)
                .catch((): TileOutcome => ({ status: 'storageError' }))
                .finally(() => this.inFlight.delete(tileKey));
        this.inFlight.set(tileKey, outcome);
        return outcome;
    }

    private async refreshTile(style: MapStyle, tile: Tile): Promise<TileOutcome> {
        const { clock, tileSource, settings, events } = this.context;
        const tileKey = getTileKey(style, tile);
        const stored = (await this.store.findTiles([tileKey])).get(tileKey);
        if (stored && stored.expiresAtMs > clock.getTimeMs())
            return { status: 'stored', bytes: stored.bytes };

        const providerId = getProviderId(style, tile);
        if (!providerId) return this.storeResponse(tileKey, { status: 'absent' }, stored);
        const throttledForMs = (this.throttledUntilMs.get(providerId) ?? 0) - clock.getTimeMs();
        if (throttledForMs > 0) return { status: 'throttled', retryAfterMs: throttledForMs };

        const response = await tileSource.fetchTile({
            url: getTileUrl(providerId, tile, settings.current.outdoorsKey),
            etag: stored?.etag ?? null,
        });
        switch (response.status) {
            case 'throttled': {
                const retryAfterMs = (response.retryAfterS ?? DEFAULT_RETRY_AFTER_S) * 1000;
                this.throttledUntilMs.set(providerId, clock.getTimeMs() + retryAfterMs);
                return { status: 'throttled', retryAfterMs };
            }
            case 'refused':
                events.emit('tileRequestRefused', style);
                return response;
            case 'serverError':
            case 'networkError':
                return response;
            default:
                return this.storeResponse(tileKey, response, stored);
        }
    }

    /** Without a new image the stored one is kept, however old it is. */
    private async storeResponse(
        tileKey: string,
        response: TileResponse,
        stored: TileRecord | undefined,
    ): Promise<TileOutcome> {
        const image = response.status === 'image' ? response : null;
        const maxAgeS = 'maxAgeS' in response ? response.maxAgeS : null;
        const record = {
            tileKey,
            bytes: image?.bytes.length ?? stored?.bytes ?? 0,
            etag: (image ?? stored)?.etag ?? null,
            expiresAtMs:
                this.context.clock.getTimeMs() + Math.max(MIN_LIFETIME_S, maxAgeS ?? 0) * 1000,
        };
        await this.store.storeTile(record, image?.bytes ?? null);
        return { status: 'stored', bytes: record.bytes };
    }
}
