import type { PushChannel } from '../../src/ports/pushChannel';
import type { SimulatedPhone } from './SimulatedPhone';

export function createSimulatedPushChannel(phone: SimulatedPhone): PushChannel {
    return {
        getPermission: async () => phone.state.notificationPermission,

        async requestPermission() {
            const isAllowed = (await phone.answerPrompt('notifications')) === 'allow';
            const refusedStatus = phone.getStatusAfterRefusal(phone.state.notificationPermission);
            phone.updateState({ notificationPermission: isAllowed ? 'granted' : refusedStatus });
        },

        async showStatus(message) {
            if (phone.state.notificationPermission === 'granted')
                phone.updateState({ statusNotification: message });
        },

        dismissStatus: async () => phone.updateState({ statusNotification: null }),

        raiseAlert: async (alert) =>
            phone.updateState({ alerts: [...phone.state.alerts, alert], alertNotification: alert }),

        dismissGuidanceAlert: async () => phone.updateState({ alertNotification: null }),

        async scheduleStallWarning(message, delayS) {
            phone.updateState({
                stallWarning: { ...message, dueAtMs: phone.state.timeMs + delayS * 1000 },
            });
        },

        cancelStallWarning: async () => phone.updateState({ stallWarning: null }),

        subscribeToTaps(onTap) {
            phone.events.on('notificationTapped', onTap);
            return () => phone.events.off('notificationTapped', onTap);
        },
    };
}
