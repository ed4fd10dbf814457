import type { LatLon } from '../geo/sphere';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface Fix extends LatLon {
    timeMs: number;
    accuracyM: number;
    altitudeM: number | null;
    altitudeDatum: 'ellipsoid' | 'seaLevel';
    speedMps: number | null;
    courseDeg: number | null;
}

export interface LocationAccess {
    isServiceEnabled: boolean;
    foreground: PermissionStatus;
    background: PermissionStatus;
    isPrecise: boolean;
}

export interface LocationProvider {
    getAccess(): Promise<LocationAccess>;
    requestForegroundPermission(): Promise<void>;
    requestBackgroundPermission(): Promise<void>;
    /** Opens the system page with the location switch. */
    openLocationSettings(): Promise<void>;
    /** Starts or renews the location task. Rejects when the system refuses the service. */
    startLocationTask(notification: { title: string; body: string }): Promise<void>;
    /** Does nothing when the task is not registered. */
    stopLocationTask(): Promise<void>;
    /** Delivers fixes only while the app is visible. */
    watchPosition(onFixes: (fixes: Fix[]) => void): Promise<Unsubscribe>;
}
