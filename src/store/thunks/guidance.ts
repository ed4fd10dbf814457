import { getBounds } from '../../geo/bounds';
import { getDistantRecordingM } from '../../services/guidance/GuidanceLauncher';
import type { GuidanceTarget } from '../../services/guidance/TargetGuidance';
import { createThunk, type ThunkContext } from '../createThunk';
import type { ReturnMode } from '../sheets';
import { openSheet, setFollowMe, showMap, showToast } from '../uiSlice';
import { waitForPosition } from './waitForPosition';

const UNDO_DURATION_MS = 12_000;

function showUndoToast(message: string) {
    return showToast({ message, canUndoGuidance: true, durationMs: UNDO_DURATION_MS });
}

/** Offers Undo if `startGuidance` has replaced other guidance. */
async function startWithUndo(
    { dispatch, services }: ThunkContext,
    startGuidance: () => Promise<void>,
): Promise<void> {
    const { guide } = services.hike;
    const previous = guide.status;
    await startGuidance();
    if (!previous || previous.state === 'arrived' || previous.id === guide.status?.id) return;
    dispatch(showUndoToast(services.localizer.t('guidance.replaced')));
}

export const followTrack = createThunk(async (context, trackId: string, reversed: boolean) => {
    const { dispatch, services } = context;
    const track = await services.tracks.getTrack(trackId);
    if (track) dispatch(showMap({ bounds: track.bounds }));
    await startWithUndo(context, async () => {
        const hasStarted = await services.guidanceLauncher.followTrack(trackId, reversed);
        if (!hasStarted)
            dispatch(showToast({ message: services.localizer.t('guidance.trackTooShort') }));
    });
});

export const navigateToTarget = createThunk(async (context, target: GuidanceTarget) => {
    const { dispatch, services } = context;
    await startWithUndo(context, () => services.guidanceLauncher.navigateToTarget(target));
    const position = services.hike.positions.getRecentPosition();
    dispatch(position ? showMap({ bounds: getBounds([position, target]) }) : setFollowMe(true));
});

export const returnToStart = createThunk(
    async (context, mode: ReturnMode, isConfirmed: boolean) => {
        const { dispatch, services } = context;
        const path = await services.guidanceLauncher.findReturnPath();
        if (!path) {
            dispatch(showToast({ message: services.localizer.t('guidance.noRecording') }));
            return;
        }
        if (path.savedTrackName !== null && !isConfirmed) {
            const position = await waitForPosition(context);
            const distanceM = position && getDistantRecordingM(path, position);
            if (!position || distanceM !== null) {
                // An editor that was opened during the wait must not be replaced.
                if (context.getState().ui.hasUnsavedInput) return;
                dispatch(
                    openSheet({
                        type: 'distantRecording',
                        mode,
                        trackName: path.savedTrackName,
                        distanceM,
                    }),
                );
                return;
            }
        }
        await startWithUndo(context, () => services.guidanceLauncher.returnToStart(path, mode));
        dispatch(setFollowMe(true));
    },
);

export const stopGuidance = createThunk(async ({ dispatch, services }) => {
    const hasArrived = services.hike.guide.status?.state === 'arrived';
    await services.hike.replaceGuidance(null);
    if (!hasArrived) dispatch(showUndoToast(services.localizer.t('guidance.stopped')));
});
