import { useCallback } from 'react';
import type { Waypoint } from '../model/waypoint';
import { useServices } from '../providers/runtime';
import { useAppSelector } from '../store/hooks';
import { selectWaypointRevision } from '../store/selectors';
import { useAsyncValue } from './useAsyncValue';

/** Undefined while loading, and null if the waypoint no longer exists. */
export function useWaypoint(waypointId: string): Waypoint | null | undefined {
    const { waypoints } = useServices();
    return useAsyncValue(
        useCallback(() => waypoints.getWaypoint(waypointId), [waypoints, waypointId]),
        useAppSelector(selectWaypointRevision),
    );
}
