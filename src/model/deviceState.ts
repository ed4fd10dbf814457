import type { Camera } from '../geo/viewport';

/** What the app remembers about this installation. It is no part of a backup. */
export interface DeviceState {
    isOnboarded: boolean;
    camera: Camera | null;
    /** A track's kind cannot tell this, because it may have been recorded on another phone. */
    lastRecordedTrackId: string | null;
    /** Distinguishes an expired or revoked permission from one that was never granted. */
    wasLocationGranted: boolean;
    /** iOS reports a refused "Always" as undetermined after a restart. */
    wasBackgroundRequested: boolean;
    wasReadinessShown: boolean;
    /** The layout direction of a reload that has not been confirmed yet; prevents a reload loop. */
    pendingRightToLeft: boolean | null;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
    isOnboarded: false,
    camera: null,
    lastRecordedTrackId: null,
    wasLocationGranted: false,
    wasBackgroundRequested: false,
    wasReadinessShown: false,
    pendingRightToLeft: null,
};
