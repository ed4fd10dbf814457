import type { LivePosition } from '../../services/location/PositionTracker';
import type { ThunkContext } from '../createThunk';
import { hideToast, showToast } from '../uiSlice';

const POSITION_TIMEOUT_MS = 20_000;

/** Shows a toast for the duration of the wait. Resolves to null after the timeout. */
export async function waitForPosition({
    dispatch,
    getState,
    services,
}: ThunkContext): Promise<LivePosition | null> {
    const { positions } = services.hike;
    const recentPosition = positions.getRecentPosition();
    if (recentPosition) return recentPosition;

    const message = services.localizer.t('signal.waiting');
    dispatch(showToast({ message, durationMs: POSITION_TIMEOUT_MS }));
    const position = await positions.waitForPosition(POSITION_TIMEOUT_MS);
    if (getState().ui.toast?.message === message) dispatch(hideToast());
    return position;
}
