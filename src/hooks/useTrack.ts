import { useCallback } from 'react';
import type { Track } from '../model/track';
import { useServices } from '../providers/runtime';
import { useAppSelector } from '../store/hooks';
import { selectTrackRevision } from '../store/selectors';
import { useAsyncValue } from './useAsyncValue';

/** Undefined while loading, and null if the track no longer exists. */
export function useTrack(trackId: string): Track | null | undefined {
    const { tracks } = useServices();
    const revision = useAppSelector(selectTrackRevision);
    return useAsyncValue(
        useCallback(() => tracks.getTrack(trackId), [tracks, trackId]),
        revision,
    );
}
