import type { Services } from '../services/createServices';
import type { AppStore } from './createStore';
import { readServiceSnapshot, type ServiceState, serviceStateChanged } from './serviceSlice';
import { showError } from './thunks/errors';
import { receiveContent } from './thunks/incoming';
import { resumePendingIntent } from './thunks/locationIntents';
import { fallBackToDefaultStyle } from './thunks/settings';
import { resetHikeChoices, setFollowMe, showMap } from './uiSlice';

function waitForStateChange(store: AppStore): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
            unsubscribe();
            resolve();
        });
    });
}

/** Forwards the events of the services and the system to the store, for the life of the runtime. */
export function connectStore(store: AppStore, services: Services): void {
    const { dispatch, getState } = store;
    const { events, device, network, push, links } = services;
    const updateState = (changes: Partial<ServiceState>) => dispatch(serviceStateChanged(changes));
    // Off screen nothing is rendered; the snapshot taken on return catches up.
    const updateIfVisible = (changes: Partial<ServiceState>) => {
        if (!device.isAppVisible()) return;
        const previous = getState().service;
        updateState(changes);
        const { recording, guidance } = getState().service;
        const hasReachedTrail =
            previous.guidance?.state === 'approaching' && guidance?.state === 'onRoute';
        if (hasReachedTrail) dispatch(setFollowMe(true));
        if ((previous.recording || previous.guidance) && !recording && !guidance)
            dispatch(resetHikeChoices());
    };

    events.on('positionChanged', (position) => updateIfVisible({ position }));
    events.on('recordingChanged', (recording) => updateIfVisible({ recording }));
    events.on('guidanceChanged', (guidance) => updateIfVisible({ guidance }));
    events.on('regionsChanged', (regions) => updateIfVisible({ regions }));
    device.subscribeToVisibility((isAppVisible) => {
        updateState({ isAppVisible });
        updateIfVisible(readServiceSnapshot(services));
    });

    events.on('locationModeChanged', (locationMode) => updateState({ locationMode }));
    events.on('operationChanged', (operation) => updateState({ operation }));
    events.on('tracksChanged', () =>
        updateState({ trackRevision: getState().service.trackRevision + 1 }),
    );
    events.on('waypointsChanged', () =>
        updateState({ waypointRevision: getState().service.waypointRevision + 1 }),
    );
    events.on('backgroundError', (error) => dispatch(showError(error)));
    events.on('permissionsChanged', (permissions) => {
        updateState({ permissions });
        void dispatch(resumePendingIntent());
    });
    events.on('settingsChanged', (settings) => {
        updateState({ settings });
        if (settings.outdoorsKey === '') void dispatch(fallBackToDefaultStyle('keyMissing'));
    });
    events.on('tileRequestRefused', (style) => {
        if (style === 'outdoors') void dispatch(fallBackToDefaultStyle('keyRejected'));
    });

    if (services.hike.hasHikeStarted()) dispatch(setFollowMe(true));
    network.subscribeToConnectivity((isOnline) => updateState({ isOnline }));
    void network.isOnline().then((isOnline) => updateState({ isOnline }));
    push.subscribeToTaps(() => dispatch(showMap()));
    links.subscribeToIncoming(async (content) => {
        // The sheet for the content would replace the open one and drop its input.
        while (getState().ui.hasUnsavedInput) await waitForStateChange(store);
        await dispatch(receiveContent(content));
    });
}
