import { runIsolated } from '../../services/events';
import { createLocationLinks } from '../../services/links/locationLinks';
import {
    hasPosition,
    hasPrecisePosition,
    type LocationState,
} from '../../services/permissions/permissionState';
import { createThunk, type ThunkContext } from '../createThunk';
import type { LocationIntent } from '../sheets';
import { closeSheet, openSheet, setFollowMe, showMap, showToast } from '../uiSlice';
import { followTrack, navigateToTarget, returnToStart } from './guidance';
import { waitForPosition } from './waitForPosition';

/** Performs `intent`, or opens the permission sheet, which holds it until location is usable. */
export const requestLocationIntent = createThunk(async (context, intent: LocationIntent) => {
    const { permissions } = context.services.hike;
    await permissions.refreshPermissions();
    if (isSufficient(permissions.current.location, intent)) await performIntent(context, intent);
    else context.dispatch(openSheet({ type: 'permission', intent }));
});

export const resumePendingIntent = createThunk(async (context) => {
    const { ui, service } = context.getState();
    if (
        ui.sheet?.type === 'permission' &&
        isSufficient(service.permissions.location, ui.sheet.intent)
    ) {
        await performIntent(context, ui.sheet.intent);
    }
});

function isSufficient(state: LocationState, intent: LocationIntent): boolean {
    return intent.type === 'followMe' ? hasPosition(state) : hasPrecisePosition(state);
}

async function performIntent(context: ThunkContext, intent: LocationIntent): Promise<void> {
    const { dispatch, services } = context;
    const { hike, deviceState } = services;
    const followsPermissionChange = context.getState().ui.sheet?.type === 'permission';
    dispatch(closeSheet());
    dispatch(showMap());
    if (followsPermissionChange) await hike.locationController.renewUpdates();
    await runIntent(context, intent);

    if (hike.isHikeActive() && !deviceState.current.wasReadinessShown) {
        dispatch(openSheet({ type: 'readiness' }));
        await deviceState.updateState({ wasReadinessShown: true });
    }
}

async function runIntent(context: ThunkContext, intent: LocationIntent): Promise<void> {
    const { dispatch, services } = context;
    switch (intent.type) {
        case 'followMe':
            dispatch(setFollowMe(true));
            return services.hike.locationController.syncUpdates();
        case 'record':
            dispatch(setFollowMe(true));
            return services.hike.startRecording();
        case 'resume':
            return services.hike.setPaused(false);
        case 'share':
            return sharePosition(context);
        case 'follow':
            return dispatch(followTrack(intent.trackId, intent.reversed));
        case 'navigate':
            return dispatch(navigateToTarget(intent.target));
        case 'returnToStart':
            return dispatch(returnToStart(intent.mode, intent.isConfirmed ?? false));
    }
}

async function sharePosition(context: ThunkContext): Promise<void> {
    const { links, localizer, events } = context.services;
    const position = await waitForPosition(context);
    if (!position) {
        context.dispatch(showToast({ message: localizer.t('share.noPosition') }));
        return;
    }
    const message = localizer.t('share.message', {
        ...createLocationLinks(position),
        accuracy: localizer.formatter.formatDistance(position.accuracyM).text,
    });
    // Not awaited: on iOS the promise never settles if the chosen app is cancelled.
    void runIsolated(events, () => links.shareText(message));
}
