import type { LocationObject } from 'expo-location';
import mitt from 'mitt';
import type { Device, DeviceLocale } from '../../src/ports/device';
import type { IncomingContent } from '../../src/ports/files';
import type { LocationAccess } from '../../src/ports/location';
import type { PermissionStatus } from '../../src/ports/permission';
import type { PushAlert, PushMessage, SignalMessage } from '../../src/ports/pushChannel';
import type { Unsubscribe } from '../../src/ports/subscription';

export type PermissionPrompt = 'location' | 'background' | 'notifications';
export type PromptAnswer = 'allow' | 'allowOnce' | 'approximate' | 'deny';

/** What the operating system keeps. It is JSON-serializable and outlives the app's runtime. */
export interface PhoneState {
    system: Device['system'];
    locale: DeviceLocale;
    timeMs: number;
    isScreenOn: boolean;
    isAppOpen: boolean;
    isSettingsOpen: boolean;
    isOnline: boolean;
    isRightToLeft: boolean;
    isBatteryOptimized: boolean;
    isDiskFull: boolean;
    access: LocationAccess;
    isOneTimeGrant: boolean;
    notificationPermission: PermissionStatus;
    isTaskRunning: boolean;
    isServiceRefused: boolean;
    screenLockTags: string[];
    statusNotification: PushMessage | null;
    alertNotification: PushMessage | null;
    stallWarning: (SignalMessage & { dueAtMs: number }) | null;
    alerts: (SignalMessage & { kind: PushAlert['kind'] | 'stall' })[];
    compass: 'working' | 'disturbed' | 'absent';
    headingDeg: number;
    /** The link that the next launch of the app receives. */
    launchUrl: string | null;
    /** A message or link that the app has handed to another app. */
    outgoingText: string | null;
}

type PhoneEvents = {
    stateChanged: undefined;
    watchLocations: LocationObject[];
    incomingContent: IncomingContent;
    reloadRequested: undefined;
    notificationTapped: undefined;
};

export const FRESH_INSTALL: PhoneState = {
    system: 'android',
    locale: { languageTags: ['en-GB'], usesImperialUnits: false, uses24HourClock: true },
    timeMs: Date.UTC(2026, 6, 4, 7),
    isScreenOn: true,
    isAppOpen: true,
    isSettingsOpen: false,
    isOnline: true,
    isRightToLeft: false,
    isBatteryOptimized: true,
    isDiskFull: false,
    access: {
        isServiceEnabled: true,
        foreground: 'undetermined',
        background: 'undetermined',
        isPrecise: true,
    },
    isOneTimeGrant: false,
    notificationPermission: 'undetermined',
    isTaskRunning: false,
    isServiceRefused: false,
    screenLockTags: [],
    statusNotification: null,
    alertNotification: null,
    stallWarning: null,
    alerts: [],
    compass: 'working',
    headingDeg: 40,
    launchUrl: null,
    outgoingText: null,
};

export const ALL_PERMISSIONS: Partial<PhoneState> = {
    access: {
        isServiceEnabled: true,
        foreground: 'granted',
        background: 'granted',
        isPrecise: true,
    },
    notificationPermission: 'granted',
    isBatteryOptimized: false,
};

export function isAppVisible({ isScreenOn, isAppOpen, isSettingsOpen }: PhoneState): boolean {
    return isScreenOn && isAppOpen && !isSettingsOpen;
}

/** The operating system behind the stand-in ports, in Node and in the browser. */
export class SimulatedPhone {
    readonly events = mitt<PhoneEvents>();
    readonly backHandlers: (() => void)[] = [];
    state: PhoneState;
    answerPrompt: (prompt: PermissionPrompt) => Promise<PromptAnswer> = async () => 'allow';

    constructor(initialState: Partial<PhoneState> = {}) {
        this.state = { ...FRESH_INSTALL, ...initialState };
    }

    updateState(changes: Partial<PhoneState>): void {
        this.state = { ...this.state, ...changes };
        this.events.emit('stateChanged');
    }

    updateAccess(changes: Partial<LocationAccess>): void {
        this.updateState({ access: { ...this.state.access, ...changes } });
    }

    /** Calls `onChange` whenever the value that `select` returns changes. */
    watchState<Value>(
        select: (state: PhoneState) => Value,
        onChange: (value: Value) => void,
    ): Unsubscribe {
        let previous = select(this.state);
        const compareValue = () => {
            const current = select(this.state);
            if (current === previous) return;
            previous = current;
            onChange(current);
        };
        this.events.on('stateChanged', compareValue);
        return () => this.events.off('stateChanged', compareValue);
    }

    /** Also delivers the scheduled warning once it is due, whether or not the app runs. */
    setTime(timeMs: number): void {
        const { stallWarning, alerts } = this.state;
        if (stallWarning && stallWarning.dueAtMs <= timeMs) {
            const alert = { ...stallWarning, kind: 'stall' } as const;
            this.updateState({
                stallWarning: null,
                alerts: [...alerts, alert],
                alertNotification: alert,
            });
        }
        this.updateState({ timeMs });
    }

    setPromptHandler(answerPrompt: SimulatedPhone['answerPrompt']): void {
        this.answerPrompt = answerPrompt;
    }

    openLink(url: string): void {
        if (this.state.isAppOpen) this.events.emit('incomingContent', { type: 'link', url });
        else this.updateState({ launchUrl: url, isAppOpen: true });
    }

    expireOneTimeGrant(): void {
        if (!this.state.isOneTimeGrant) return;
        this.updateState({ isOneTimeGrant: false });
        this.updateAccess({ foreground: this.state.system === 'ios' ? 'undetermined' : 'denied' });
    }

    /** Android allows a second prompt after a refusal; iOS does not. */
    getStatusAfterRefusal(status: PermissionStatus): PermissionStatus {
        return this.state.system === 'android' && status === 'undetermined' ? 'denied' : 'blocked';
    }
}
