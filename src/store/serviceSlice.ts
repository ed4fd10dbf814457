import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { OfflineRegion } from '../model/region';
import type { Settings } from '../model/settings';
import type { Services } from '../services/createServices';
import type { GuidanceStatus } from '../services/guidance/guidanceStatus';
import type { LocationMode } from '../services/location/LocationController';
import type { LivePosition } from '../services/location/PositionTracker';
import type { OperationStatus } from '../services/OperationQueue';
import type { PermissionSummary } from '../services/permissions/permissionState';
import type { RecordingStatus } from '../services/recording/recordingSession';

/** A copy, for the screens, of state that the services own. */
export interface ServiceState {
    settings: Settings;
    isOnboarded: boolean;
    isAppVisible: boolean;
    permissions: PermissionSummary;
    locationMode: LocationMode;
    position: LivePosition | null;
    recording: RecordingStatus | null;
    guidance: GuidanceStatus | null;
    regions: OfflineRegion[];
    isOnline: boolean;
    operation: OperationStatus | null;
    /** A revision increases with every change of its records, which screens load on demand. */
    trackRevision: number;
    waypointRevision: number;
}

/** The part of ServiceState that the services hold in memory. */
export function readServiceSnapshot({ settings, deviceState, device, hike, regions }: Services) {
    return {
        settings: settings.current,
        isOnboarded: deviceState.current.isOnboarded,
        isAppVisible: device.isAppVisible(),
        permissions: hike.permissions.current,
        locationMode: hike.locationController.mode,
        position: hike.positions.current,
        recording: hike.recorder.status,
        guidance: hike.guide.status,
        regions: regions.current,
    };
}

export const serviceStateChanged = createAction<Partial<ServiceState>>('service/stateChanged');

export function createServiceReducer(services: Services) {
    const initialState: ServiceState = {
        ...readServiceSnapshot(services),
        isOnline: true,
        operation: null,
        trackRevision: 0,
        waypointRevision: 0,
    };
    // A plain reducer, because Immer would freeze objects that the services still own.
    return (state = initialState, action: UnknownAction): ServiceState =>
        serviceStateChanged.match(action) ? { ...state, ...action.payload } : state;
}
