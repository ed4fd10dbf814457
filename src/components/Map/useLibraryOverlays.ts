import { useMemo } from 'react';
import type { Viewport } from '../../geo/viewport';
import { useWaypointsInBounds } from '../../hooks/useWaypointsInBounds';
import type { Waypoint } from '../../model/waypoint';
import type { MapOverlay } from '../../ports/mapView';
import type { DrawnTrack } from '../../services/tracks/TrackService';
import { createMarkerOverlay, toWaypointMarker } from './layers/markerOverlays';
import { createTrackOverlay } from './layers/trackOverlays';
import { useDrawnTracks } from './useDrawnTracks';
import { useQueryBounds } from './useQueryBounds';

export function useTrackOverlay(tracks: DrawnTrack[], hiddenId?: string | null): MapOverlay {
    return useMemo(
        () => createTrackOverlay(tracks.filter(({ id }) => id !== hiddenId)),
        [tracks, hiddenId],
    );
}

export function useWaypointOverlay(waypoints: Waypoint[], hiddenId?: string): MapOverlay {
    return useMemo(
        () =>
            createMarkerOverlay(
                'waypoints',
                waypoints.filter(({ id }) => id !== hiddenId).map(toWaypointMarker),
            ),
        [waypoints, hiddenId],
    );
}

/** The saved tracks and the waypoints in view. */
export function useLibraryOverlays(viewport: Viewport | null) {
    const bounds = useQueryBounds(viewport);
    return {
        trackOverlay: useTrackOverlay(useDrawnTracks(bounds)),
        waypointOverlay: useWaypointOverlay(useWaypointsInBounds(bounds).waypoints),
    };
}
