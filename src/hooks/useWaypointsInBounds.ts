import { useCallback } from 'react';
import type { Bounds } from '../geo/bounds';
import type { Waypoint } from '../model/waypoint';
import { useServices } from '../providers/runtime';
import { runIsolated } from '../services/events';
import { useAppSelector } from '../store/hooks';
import { selectWaypointRevision } from '../store/selectors';
import { useAsyncValue } from './useAsyncValue';

export interface LoadedWaypoints {
    waypoints: Waypoint[];
    /** True from a change of any waypoint until `waypoints` reflects it. */
    isStale: boolean;
}

const NO_WAYPOINTS: Waypoint[] = [];

/** `bounds` must be memoized. A failed query shows a message and leaves the map usable. */
export function useWaypointsInBounds(bounds: Bounds | null): LoadedWaypoints {
    const { waypoints, events } = useServices();
    const revision = useAppSelector(selectWaypointRevision);
    const result = useAsyncValue(
        useCallback(async () => {
            const rows =
                bounds &&
                (await runIsolated(events, () => waypoints.listWaypointsInBounds(bounds)));
            return { rows, revision };
        }, [waypoints, events, bounds, revision]),
    );
    return { waypoints: result?.rows ?? NO_WAYPOINTS, isStale: result?.revision !== revision };
}
