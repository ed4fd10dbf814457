import { useCallback, useRef } from 'react';
import type { Bounds } from '../../geo/bounds';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../providers/runtime';
import { runIsolated } from '../../services/events';
import type { DrawnTrack } from '../../services/tracks/TrackService';
import { useAppSelector } from '../../store/hooks';
import { selectTrackRevision } from '../../store/selectors';

const NO_TRACKS: DrawnTrack[] = [];

/** The visible saved tracks in the memoized `bounds`. A failed query keeps the previous ones. */
export function useDrawnTracks(bounds: Bounds | null): DrawnTrack[] {
    const { tracks, events } = useServices();
    const loadedTracksRef = useRef(NO_TRACKS);
    const loadTracks = useCallback(async () => {
        if (!bounds) return NO_TRACKS;
        await runIsolated(events, async () => {
            loadedTracksRef.current = await tracks.listDrawnTracks(bounds, loadedTracksRef.current);
        });
        return loadedTracksRef.current;
    }, [tracks, events, bounds]);
    return useAsyncValue(loadTracks, useAppSelector(selectTrackRevision)) ?? NO_TRACKS;
}
