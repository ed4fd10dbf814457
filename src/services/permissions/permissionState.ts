import type { LocationAccess } from '../../ports/location';
import type { PermissionStatus } from '../../ports/permission';

export type LocationState =
    | 'neverAsked'
    | 'denied'
    | 'blocked'
    | 'expired'
    | 'revoked'
    | 'serviceOff'
    | 'approximate'
    | 'whileInUse'
    | 'always';

export type LocationProblem = Exclude<LocationState, 'whileInUse' | 'always'>;

export interface PermissionSummary {
    location: LocationState;
    /** False when only the system settings can grant foreground location. */
    canRequestLocation: boolean;
    background: PermissionStatus;
    notifications: PermissionStatus;
    isBatteryOptimized: boolean;
}

export const UNKNOWN_PERMISSIONS: PermissionSummary = {
    location: 'neverAsked',
    canRequestLocation: true,
    background: 'undetermined',
    notifications: 'undetermined',
    isBatteryOptimized: false,
};

export function resolveLocationState(
    access: LocationAccess,
    { wasGranted, isHikeActive }: { wasGranted: boolean; isHikeActive: boolean },
): LocationState {
    // Checked first because iOS reports every app as denied while the switch is off.
    if (!access.isServiceEnabled) return 'serviceOff';
    if (access.foreground === 'granted') {
        if (!access.isPrecise) return 'approximate';
        return access.background === 'granted' ? 'always' : 'whileInUse';
    }
    if (wasGranted && isHikeActive) return 'revoked';
    if (access.foreground === 'blocked') return 'blocked';
    // An expired one-time grant reads as undetermined on iOS and as denied on Android.
    if (wasGranted) return 'expired';
    return access.foreground === 'denied' ? 'denied' : 'neverAsked';
}

export function hasPrecisePosition(state: LocationState): state is 'whileInUse' | 'always' {
    return state === 'whileInUse' || state === 'always';
}

export function hasPosition(state: LocationState): boolean {
    return state === 'approximate' || hasPrecisePosition(state);
}

/** The step that leads from the current state towards precise location. */
export function getLocationRemedy({
    location,
    canRequestLocation,
}: PermissionSummary): 'request' | 'appSettings' | 'locationSettings' {
    if (location === 'serviceOff') return 'locationSettings';
    return canRequestLocation ? 'request' : 'appSettings';
}
