import type { Device } from '../../src/ports/device';
import type { Network } from '../../src/ports/network';
import { isAppVisible, type SimulatedPhone } from './SimulatedPhone';

export function createSimulatedDevice(phone: SimulatedPhone): Device {
    // As on a phone, a new layout direction applies only after a reload.
    const { isRightToLeft, system } = phone.state;
    const openSettings = async () => phone.updateState({ isSettingsOpen: true });
    return {
        system,
        getLocale: () => phone.state.locale,
        isAppVisible: () => isAppVisible(phone.state),
        subscribeToVisibility: (onChange) => phone.watchState(isAppVisible, onChange),

        subscribeToBackButton(onBack) {
            phone.backHandlers.push(onBack);
            return () => void phone.backHandlers.splice(phone.backHandlers.indexOf(onBack), 1);
        },

        acquireScreenLock(tag) {
            phone.updateState({ screenLockTags: [...phone.state.screenLockTags, tag] });
            return () =>
                phone.updateState({
                    screenLockTags: phone.state.screenLockTags.filter((held) => held !== tag),
                });
        },

        isBatteryOptimized: async () => system === 'android' && phone.state.isBatteryOptimized,
        openBatterySettings: openSettings,
        openAppSettings: openSettings,
        isLayoutRightToLeft: () => isRightToLeft,

        async reloadWithLayoutDirection(nextIsRightToLeft) {
            phone.updateState({ isRightToLeft: nextIsRightToLeft });
            phone.events.emit('reloadRequested');
        },
    };
}

export function createSimulatedNetwork(phone: SimulatedPhone): Network {
    return {
        isOnline: async () => phone.state.isOnline,
        subscribeToConnectivity: (onChange) =>
            phone.watchState((state) => state.isOnline, onChange),
    };
}
