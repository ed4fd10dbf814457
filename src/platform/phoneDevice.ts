import { reloadAppAsync } from 'expo';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler, I18nManager, Platform } from 'react-native';
import type { Device } from '../ports/device';

/** Keep-awake calls reject when Android has no activity, and then there is no screen to keep on. */
const ignoreMissingActivity = () => undefined;

export const phoneDevice: Device = {
    system: Platform.OS === 'ios' ? 'ios' : 'android',

    getLocale() {
        const locales = getLocales();
        return {
            languageTags: locales.map((locale) => locale.languageTag),
            usesImperialUnits: locales[0].measurementSystem === 'us',
            uses24HourClock: getCalendars()[0].uses24hourClock,
        };
    },

    // iOS reports `inactive` under a permission prompt, with the app still on screen.
    isAppVisible: () => AppState.currentState === 'active' || AppState.currentState === 'inactive',

    subscribeToVisibility(onChange) {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'inactive') onChange(state === 'active');
        });
        return () => subscription.remove();
    },

    subscribeToBackButton(onBack) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    },

    acquireScreenLock(tag) {
        activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
        return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    },

    isBatteryOptimized: isBatteryOptimizationEnabledAsync,

    async openBatterySettings() {
        await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    },

    openAppSettings: openSettings,

    isLayoutRightToLeft: () => I18nManager.isRTL,

    async reloadWithLayoutDirection(isRightToLeft) {
        I18nManager.allowRTL(isRightToLeft);
        I18nManager.forceRTL(isRightToLeft);
        await reloadAppAsync();
    },
};
