import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bounds } from '../geo/bounds';
import type { LatLon } from '../geo/sphere';
import type { SharedLocation } from '../services/links/locationLinks';
import type { SheetState } from './sheets';

export type MapFocus = { bounds: Bounds } | { center: LatLon; zoom?: number };
export type DismissibleNotice = 'foregroundOnly' | 'wrongWay' | 'lowDetail';

interface Toast {
    message: string;
    durationMs?: number;
    canUndoGuidance?: boolean;
}

interface UiState {
    sheet: SheetState | null;
    /** The open sheet, which a screen may hold in its own state, has input that is not saved. */
    hasUnsavedInput: boolean;
    /** The name typed for the running recording; it outlives the save sheet. */
    recordingName: { trackId: string; name: string } | null;
    toast: Toast | null;
    /** Increases each time the map tab is to be brought to the front. */
    mapRequestCount: number;
    /** A camera move that the map has not made yet. */
    mapFocus: MapFocus | null;
    isFollowMeEnabled: boolean;
    /** The hiker has accepted the offer to keep the screen on for this hike. */
    isScreenLockRequested: boolean;
    pin: SharedLocation | null;
    dismissedNotices: DismissibleNotice[];
}

const initialState: UiState = {
    sheet: null,
    hasUnsavedInput: false,
    recordingName: null,
    toast: null,
    mapRequestCount: 0,
    mapFocus: null,
    isFollowMeEnabled: false,
    isScreenLockRequested: false,
    pin: null,
    dismissedNotices: [],
};

export const uiSlice = createSlice({
    name: 'ui',
    initialState,
    reducers: {
        openSheet(state, { payload }: PayloadAction<SheetState>) {
            state.sheet = payload;
            state.toast = null;
        },
        closeSheet(state) {
            state.sheet = null;
        },
        setHasUnsavedInput(state, { payload }: PayloadAction<boolean>) {
            state.hasUnsavedInput = payload;
        },
        setRecordingName(state, { payload }: PayloadAction<UiState['recordingName']>) {
            state.recordingName = payload;
        },
        showToast(state, { payload }: PayloadAction<Toast>) {
            state.toast = payload;
        },
        hideToast(state) {
            state.toast = null;
        },
        showMap(state, { payload: focus }: PayloadAction<MapFocus | undefined>) {
            state.mapRequestCount++;
            if (!focus) return;
            state.mapFocus = focus;
            state.isFollowMeEnabled = false;
        },
        clearMapFocus(state) {
            state.mapFocus = null;
        },
        setFollowMe(state, { payload }: PayloadAction<boolean>) {
            state.isFollowMeEnabled = payload;
        },
        requestScreenLock(state) {
            state.isScreenLockRequested = true;
            state.dismissedNotices.push('foregroundOnly');
        },
        setPin(state, { payload }: PayloadAction<SharedLocation | null>) {
            state.pin = payload;
        },
        dismissNotice(state, { payload }: PayloadAction<DismissibleNotice>) {
            state.dismissedNotices.push(payload);
        },
        resetHikeChoices(state) {
            state.isScreenLockRequested = false;
            state.dismissedNotices = state.dismissedNotices.filter(
                (notice) => notice === 'lowDetail',
            );
        },
    },
});

export const {
    openSheet,
    closeSheet,
    setHasUnsavedInput,
    setRecordingName,
    showToast,
    hideToast,
    showMap,
    clearMapFocus,
    setFollowMe,
    requestScreenLock,
    setPin,
    dismissNotice,
    resetHikeChoices,
} = uiSlice.actions;
