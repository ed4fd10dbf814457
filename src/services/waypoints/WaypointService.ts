import { v4 as createUuid } from 'uuid';
import type { Bounds } from '../../geo/bounds';
import { isSamePosition, toLatLon } from '../../geo/sphere';
import { getWaypointTitle } from '../../i18n/getWaypointTitle';
import { normalizeText } from '../../model/text';
import { type Waypoint, WAYPOINT_DEFAULTS, type WaypointDraft } from '../../model/waypoint';
import {
    deleteWaypoint,
    selectWaypoint,
    selectWaypoints,
    selectWaypointsInBounds,
    selectWaypointsWithoutElevation,
    upsertWaypoints,
} from '../../storage/waypoints';
import type { FeatureContext } from '../context';
import type { GuidanceTarget } from '../guidance/TargetGuidance';
import type { HikeService } from '../hike/HikeService';

/** A number in `eleM` is a typed height; null asks for a lookup; omitting it keeps the height. */
export type WaypointChanges = Partial<
    Pick<WaypointDraft, 'name' | 'lat' | 'lon' | 'eleM' | 'symbol' | 'colour' | 'note'>
>;

/** Leaves most of the elevation service's allowance per minute for the planner and the weather. */
const MAX_LOOKUP_COUNT = 200;

export class WaypointService {
    constructor(
        private readonly context: FeatureContext,
        private readonly hike: HikeService,
    ) {}

    listWaypoints(): Promise<Waypoint[]> {
        return selectWaypoints(this.context.database);
    }

    listWaypointsInBounds(bounds: Bounds): Promise<Waypoint[]> {
        return selectWaypointsInBounds(this.context.database, bounds);
    }

    getWaypoint(id: string): Promise<Waypoint | null> {
        return selectWaypoint(this.context.database, id);
    }

    async createWaypoint(
        fields: WaypointChanges & Pick<Waypoint, 'name' | 'lat' | 'lon'>,
    ): Promise<Waypoint> {
        const { database, clock, events } = this.context;
        const { name, lat, lon } = fields;
        const createdAt = new Date(clock.getTimeMs()).toISOString();
        const waypoint = applyChanges(
            { ...WAYPOINT_DEFAULTS, id: createUuid(), createdAt, name, lat, lon },
            fields,
        );
        await upsertWaypoints(database, [waypoint]);
        events.emit('waypointsChanged');
        return waypoint;
    }

    async updateWaypoint(id: string, changes: WaypointChanges): Promise<void> {
        const waypoint = await this.context.database.runTransaction(async (sql) => {
            const stored = await selectWaypoint(sql, id);
            const updated = stored && applyChanges(stored, changes);
            if (updated) await upsertWaypoints(sql, [updated]);
            return updated;
        });
        this.context.events.emit('waypointsChanged');
        if (waypoint) await this.hike.updateGuidanceTarget(this.toGuidanceTarget(waypoint));
    }

    async deleteWaypoint(id: string): Promise<void> {
        await this.hike.dropGuidance((subjectId) => subjectId === id);
        await deleteWaypoint(this.context.database, id);
        this.context.events.emit('waypointsChanged');
    }

    toGuidanceTarget(waypoint: Waypoint): GuidanceTarget {
        return {
            subjectId: waypoint.id,
            name: getWaypointTitle(waypoint, this.context.localizer.t),
            ...toLatLon(waypoint),
        };
    }

    /** Looks up the heights that the waypoints `ids` lack. Rejects if the source does. */
    async fillMissingElevations(ids: string[]): Promise<void> {
        const { database, elevationSource, events } = this.context;
        const requested = await selectWaypointsWithoutElevation(database, ids, MAX_LOOKUP_COUNT);
        if (requested.length === 0) return;

        const elevationsM = await elevationSource.fetchElevations(requested);
        await database.runTransaction(async (sql) => {
            for (const [index, { id, lat, lon }] of requested.entries()) {
                // The waypoint may have been moved, deleted or given a height during the request.
                const current = await selectWaypoint(sql, id);
                const eleM = elevationsM[index];
                const isUnchanged =
                    current?.eleSource === 'none' && isSamePosition(current, { lat, lon });
                if (isUnchanged && eleM !== null)
                    await upsertWaypoints(sql, [{ ...current, eleM, eleSource: 'dem' }]);
            }
        });
        events.emit('waypointsChanged');
    }
}

function applyChanges(waypoint: Waypoint, { eleM, ...changes }: WaypointChanges): Waypoint {
    const merged = { ...waypoint, ...changes };
    const updated = {
        ...merged,
        name: normalizeText(merged.name),
        note: normalizeText(merged.note),
    };
    if (typeof eleM === 'number') return { ...updated, eleM, eleSource: 'manual' };
    const hasMoved = !isSamePosition(updated, waypoint);
    const needsLookup = eleM === null || (hasMoved && waypoint.eleSource === 'dem');
    return needsLookup ? { ...updated, eleM: null, eleSource: 'none' } : updated;
}
