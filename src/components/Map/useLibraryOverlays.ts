import { useEffect, useMemo, useRef, useState } from 'react';
import { type Bounds, containsPosition } from '../../geo/bounds';
import type { Viewport } from '../../geo/viewport';
import { useServices } from '../../providers/runtime';
import { runIsolated } from '../../services/events';
import type { DrawnTrack } from '../../services/tracks/TrackService';
import { useAppSelector } from '../../store/hooks';
import { selectWaypoints } from '../../store/selectors';
import { createMarkerOverlay, toWaypointMarker } from './layers/markerOverlays';
import { createTrackOverlay } from './layers/trackOverlays';

/** The view, enlarged to a power-of-two grid, so that a small pan or zoom loads nothing. */
function getLoadedBounds(viewport: Viewport): Bounds {
    const [west, south, east, north] = viewport.getBounds();
    const stepDeg = 2 ** Math.floor(Math.log2(east - west));
    const roundDown = (degrees: number) => Math.floor(degrees / stepDeg) * stepDeg;
    return [
        roundDown(west),
        roundDown(south),
        roundDown(east) + stepDeg,
        roundDown(north) + stepDeg,
    ];
}

function useLoadedBounds(viewport: Viewport | null): Bounds {
    const [west, south, east, north] = viewport ? getLoadedBounds(viewport) : [0, 0, 0, 0];
    return useMemo(() => [west, south, east, north], [west, south, east, north]);
}

function useDrawnTracks(viewport: Viewport | null): DrawnTrack[] {
    const { tracks, events } = useServices();
    const revision = useAppSelector((state) => state.service.trackRevision);
    const [drawnTracks, setDrawnTracks] = useState<DrawnTrack[]>([]);
    const loadedTracksRef = useRef(drawnTracks);
    const bounds = useLoadedBounds(viewport);

    useEffect(() => {
        let isCurrent = true;
        void runIsolated(events, async () => {
            loadedTracksRef.current = await tracks.listDrawnTracks(bounds, loadedTracksRef.current);
            if (isCurrent) setDrawnTracks(loadedTracksRef.current);
        });
        return () => {
            isCurrent = false;
        };
    }, [tracks, events, revision, bounds]);
    return drawnTracks;
}

interface HiddenRecords {
    trackId?: string | null;
    waypointId?: string;
}

export function useWaypointOverlay(viewport: Viewport | null, hiddenWaypointId?: string) {
    const bounds = useLoadedBounds(viewport);
    const waypoints = useAppSelector(selectWaypoints);
    return useMemo(
        () =>
            createMarkerOverlay(
                'waypoints',
                waypoints
                    .filter(
                        (waypoint) =>
                            waypoint.id !== hiddenWaypointId && containsPosition(bounds, waypoint),
                    )
                    .map(toWaypointMarker),
            ),
        [waypoints, hiddenWaypointId, bounds],
    );
}

/** The saved tracks and the waypoints in view. */
export function useLibraryOverlays(
    viewport: Viewport | null,
    { trackId, waypointId }: HiddenRecords = {},
) {
    const drawnTracks = useDrawnTracks(viewport);
    const trackOverlay = useMemo(
        () => createTrackOverlay(drawnTracks.filter(({ id }) => id !== trackId)),
        [drawnTracks, trackId],
    );
    return { drawnTracks, trackOverlay, waypointOverlay: useWaypointOverlay(viewport, waypointId) };
}
