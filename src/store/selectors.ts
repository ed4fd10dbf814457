import { isGuidanceActive } from '../services/guidance/guidanceStatus';
import { hasPosition } from '../services/permissions/permissionState';
import type { AppState } from './createStore';

export const selectSettings = (state: AppState) => state.service.settings;
export const selectPermissions = (state: AppState) => state.service.permissions;
export const selectRecording = (state: AppState) => state.service.recording;
export const selectGuidance = (state: AppState) => state.service.guidance;
export const selectIsOnline = (state: AppState) => state.service.isOnline;
export const selectTrackRevision = (state: AppState) => state.service.trackRevision;
export const selectWaypointRevision = (state: AppState) => state.service.waypointRevision;
export const selectHasLocationAccess = (state: AppState) =>
    hasPosition(state.service.permissions.location);
export const selectPosition = (state: AppState) =>
    selectHasLocationAccess(state) ? state.service.position : null;

export function selectIsHikeActive({ service }: AppState): boolean {
    return service.recording?.state === 'recording' || isGuidanceActive(service.guidance);
}

/** True while a hike runs without the assurance that it continues off screen. */
export function selectIsForegroundOnly(state: AppState): boolean {
    const { permissions, locationMode } = state.service;
    const isBackgroundRefused =
        permissions.background === 'denied' || permissions.background === 'blocked';
    return selectIsHikeActive(state) && (isBackgroundRefused || locationMode === 'fallbackWatch');
}

export function selectIsWrongWay({ service: { guidance } }: AppState): boolean {
    return guidance?.mode !== 'direct' && guidance?.state === 'onRoute' && guidance.isWrongWay;
}
