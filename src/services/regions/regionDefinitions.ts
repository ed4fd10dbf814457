import { v4 as createUuid } from 'uuid';
import { countTiles } from '../../geo/tileGrid';
import {
    MAX_REGION_TILE_COUNT,
    type OfflineRegion,
    type RegionDefinition,
} from '../../model/region';
import type { SqlExecutor } from '../../ports/sqlite';
import { deleteAllRegions, insertRegion, selectRegions } from '../../storage/regions';
import { TILE_PROVIDERS } from '../tiles/tileProviders';
import { RESERVED_BYTES } from '../tiles/TileStore';

export type RegionRefusal = 'tooManyTiles' | 'notEnoughSpace';

export function estimateRegionBytes(definition: Omit<RegionDefinition, 'name'>): number {
    return countTiles(definition) * TILE_PROVIDERS[definition.style].averageTileBytes;
}

/** Uses the region's own average tile size once it has one. */
export function estimateFinalBytes(region: OfflineRegion): number {
    return region.bytes > 0 ? region.bytes / region.progress : estimateRegionBytes(region);
}

export function getRegionRefusal(
    definition: Omit<RegionDefinition, 'name'>,
    freeBytes: number,
): RegionRefusal | null {
    if (countTiles(definition) > MAX_REGION_TILE_COUNT) return 'tooManyTiles';
    return estimateRegionBytes(definition) > freeBytes - RESERVED_BYTES ? 'notEnoughSpace' : null;
}

export function createRegion(
    definition: RegionDefinition,
    state: 'queued' | 'paused',
): OfflineRegion {
    return {
        ...definition,
        id: createUuid(),
        tileCount: countTiles(definition),
        bytes: 0,
        state,
        progress: 0,
        failure: null,
    };
}

/** A region is a duplicate when style, area and zoom range agree, whatever its name. */
function getCoverageKey({ style, bbox, minZoom, maxZoom }: RegionDefinition): string {
    return JSON.stringify([style, bbox, minZoom, maxZoom]);
}

/** Returns the regions that are new to this phone. One it already has keeps its tiles. */
export async function restoreRegions(
    sql: SqlExecutor,
    definitions: RegionDefinition[],
    mode: 'merge' | 'replace',
): Promise<OfflineRegion[]> {
    const known = new Map(
        (await selectRegions(sql)).map((region) => [getCoverageKey(region), region]),
    );
    if (mode === 'replace') await deleteAllRegions(sql);
    const added: OfflineRegion[] = [];
    for (const definition of definitions) {
        const coverageKey = getCoverageKey(definition);
        const existing = known.get(coverageKey);
        if (!existing) {
            const region = createRegion(definition, 'paused');
            await insertRegion(sql, region);
            added.push(region);
            if (mode === 'merge') known.set(coverageKey, region);
        } else if (mode === 'replace') {
            await insertRegion(sql, { ...existing, name: definition.name });
            known.delete(coverageKey);
        }
    }
    return added;
}
