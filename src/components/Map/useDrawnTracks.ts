import { useEffect, useRef, useState } from 'react';
import type { Bounds } from '../../geo/bounds';
import { useServices } from '../../providers/runtime';
import { runIsolated } from '../../services/events';
import type { DrawnTrack } from '../../services/tracks/TrackService';
import { useAppSelector } from '../../store/hooks';
import { selectTrackRevision } from '../../store/selectors';

/** The visible saved tracks in the memoized `bounds`. */
export function useDrawnTracks(bounds: Bounds | null): DrawnTrack[] {
    const { tracks, events } = useServices();
    const revision = useAppSelector(selectTrackRevision);
    const [drawnTracks, setDrawnTracks] = useState<DrawnTrack[]>([]);
    const loadedTracksRef = useRef(drawnTracks);

    useEffect(() => {
        if (!bounds) return;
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
