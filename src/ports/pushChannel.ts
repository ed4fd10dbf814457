import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface PushMessage {
    title: string;
    body: string;
    /** The translated name under which Android's settings list this kind of notification. */
    channelName: string;
}

export interface SignalMessage extends PushMessage {
    beep: boolean;
    vibrate: boolean;
}

export interface PushAlert extends SignalMessage {
    /** `test` is delivered like `offRoute` with the screen off. */
    kind: 'offRoute' | 'test' | 'backOnRoute' | 'arrival' | 'writeFailure';
}

/** On-device notifications, sound and vibration. No server is involved. */
export interface PushChannel {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<void>;
    /** Shows or replaces the silent, persistent notification of the recording. */
    showStatus(message: PushMessage): Promise<void>;
    dismissStatus(): Promise<void>;
    raiseAlert(alert: PushAlert): Promise<void>;
    dismissGuidanceAlert(): Promise<void>;
    /** Replaces the pending warning. The system delivers it even after the process has died. */
    scheduleStallWarning(message: SignalMessage, delayS: number): Promise<void>;
    cancelStallWarning(): Promise<void>;
    subscribeToTaps(onTap: () => void): Unsubscribe;
}
