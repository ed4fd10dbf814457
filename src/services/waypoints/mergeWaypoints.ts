import { v4 as createUuid } from 'uuid';
import { getDistanceM, METRES_PER_DEGREE } from '../../geo/sphere';
import type { Waypoint, WaypointDraft } from '../../model/waypoint';
import type { SqlExecutor } from '../../ports/sqlite';
import { selectWaypoints, upsertWaypoints } from '../../storage/waypoints';

const DUPLICATE_RADIUS_M = 10;

/**
 * Inserts the drafts that have no waypoint of the same name, ignoring case, within 10 m.
 * Returns the ids of those inserted.
 */
export async function mergeWaypoints(sql: SqlExecutor, drafts: WaypointDraft[]): Promise<string[]> {
    if (drafts.length === 0) return [];
    // Bucketing by latitude keeps this linear when thousands of waypoints share one name.
    const buckets = new Map<string, WaypointDraft[]>();
    const addToBucket = (waypoint: WaypointDraft) => {
        const key = getBucketKey(waypoint, 0);
        buckets.set(key, [...(buckets.get(key) ?? []), waypoint]);
    };
    const isDuplicate = (draft: WaypointDraft) =>
        [-1, 0, 1].some((offset) =>
            buckets
                .get(getBucketKey(draft, offset))
                ?.some((other) => getDistanceM(draft, other) <= DUPLICATE_RADIUS_M),
        );

    (await selectWaypoints(sql)).forEach(addToBucket);
    const uniqueDrafts: WaypointDraft[] = [];
    for (const draft of drafts) {
        if (isDuplicate(draft)) continue;
        addToBucket(draft);
        uniqueDrafts.push(draft);
    }
    return addWaypoints(sql, uniqueDrafts);
}

/** Inserts all drafts and returns their new ids. */
export async function addWaypoints(sql: SqlExecutor, drafts: WaypointDraft[]): Promise<string[]> {
    const waypoints = drafts.map((draft): Waypoint => ({ ...draft, id: createUuid() }));
    await upsertWaypoints(sql, waypoints);
    return waypoints.map((waypoint) => waypoint.id);
}

function getBucketKey({ name, lat }: WaypointDraft, bandOffset: number): string {
    const latitudeBand = Math.floor((lat * METRES_PER_DEGREE) / DUPLICATE_RADIUS_M);
    return `${latitudeBand + bandOffset} ${name.normalize().toUpperCase()}`;
}
