import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import type { Track } from '../../model/track';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGuidance } from '../../store/selectors';
import { exportTrack } from '../../store/thunks/gpx';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet } from '../../store/uiSlice';

export function useTrackActions(track: Track) {
    const dispatch = useAppDispatch();
    const confirmDeletion = useDeleteConfirmation();
    const isFollowedInReverse = useAppSelector((state) => {
        const guidance = selectGuidance(state);
        return guidance?.mode === 'follow' && guidance.subjectId === track.id && guidance.reversed;
    });
    const requestFollowing = (reversed: boolean) =>
        dispatch(requestLocationIntent({ type: 'follow', trackId: track.id, reversed }));
    return {
        followTrack: () => requestFollowing(false),
        reverseTrack: () => requestFollowing(!isFollowedInReverse),
        renameTrack: () => dispatch(openSheet({ type: 'renameTrack', trackId: track.id })),
        exportTrack: () => dispatch(exportTrack(track)),
        deleteTrack: () =>
            confirmDeletion(track.name, ({ tracks }) => tracks.deleteTrack(track.id)),
    };
}
