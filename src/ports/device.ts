import type { Unsubscribe } from './subscription';

export interface DeviceLocale {
    /** BCP 47 tags in order of preference. */
    languageTags: string[];
    usesImperialUnits: boolean;
    uses24HourClock: boolean | null;
}

export interface Device {
    system: 'android' | 'ios';
    getLocale(): DeviceLocale;
    isAppVisible(): boolean;
    subscribeToVisibility(onChange: (isVisible: boolean) => void): Unsubscribe;
    /** `onBack` consumes Android's back button until it is unsubscribed; the newest wins. */
    subscribeToBackButton(onBack: () => void): Unsubscribe;
    /** Keeps the screen on until the returned function is called. */
    acquireScreenLock(tag: string): Unsubscribe;
    /** Always false on iOS, which has no such setting. */
    isBatteryOptimized(): Promise<boolean>;
    openBatterySettings(): Promise<void>;
    openAppSettings(): Promise<void>;
    isLayoutRightToLeft(): boolean;
    /** Stores the layout direction and reloads the JavaScript runtime to apply it. */
    reloadWithLayoutDirection(isRightToLeft: boolean): Promise<void>;
}
