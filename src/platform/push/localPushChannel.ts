import * as Notifications from 'expo-notifications';
import type { PushAlert, PushChannel, SignalMessage } from '../../ports/pushChannel';
import { phoneDevice } from '../phoneDevice';
import { toPermissionStatus } from '../toPermissionStatus';
import { type AlertStyle, getAlertStyle, URGENT_STYLE } from './alertStyles';
import { prepareAlertChannel, prepareStatusChannel } from './androidChannels';
import { playAlert } from './playAlert';

const STATUS_ID = 'recording-status';
const GUIDANCE_ALERT_ID = 'guidance-alert';
const WRITE_FAILURE_ID = 'write-failure';
const STALL_WARNING_ID = 'stall-warning';

// Without a handler the library drops every notification while the app is visible.
Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
        shouldShowList: true,
        shouldShowBanner: request.identifier !== STATUS_ID,
        shouldPlaySound: request.identifier !== STATUS_ID,
        shouldSetBadge: false,
    }),
});

function createContent(
    { title, body, beep, vibrate }: SignalMessage,
    style: AlertStyle,
): Notifications.NotificationContentInput {
    return {
        title,
        body,
        sound: beep && style.soundFileName,
        // Content with no sound and no pattern is marked silent, whatever its channel says.
        ...(vibrate && { vibrate: style.vibrationPatternMs }),
        interruptionLevel: style.isUrgent ? 'timeSensitive' : 'active',
    };
}

/** Returns true if the system takes care of the sound and the vibration. */
async function postAlertNotification(alert: PushAlert): Promise<boolean> {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    const { kind } = alert;
    const style = getAlertStyle(alert);
    const { channelId, isAudible } = await prepareAlertChannel(
        kind === 'test' ? 'offRoute' : kind,
        style,
        alert,
    );
    await Notifications.scheduleNotificationAsync({
        identifier: kind === 'writeFailure' ? WRITE_FAILURE_ID : GUIDANCE_ALERT_ID,
        content: createContent(
            isAudible ? alert : { ...alert, beep: false, vibrate: false },
            style,
        ),
        trigger: { channelId },
    });
    return isAudible;
}

export const localPushChannel: PushChannel = {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
        await Notifications.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
            android: {},
        });
    },

    async showStatus({ title, body, channelName }) {
        await Notifications.scheduleNotificationAsync({
            identifier: STATUS_ID,
            content: {
                title,
                body,
                sticky: true,
                autoDismiss: false,
                sound: false,
                interruptionLevel: 'passive',
            },
            trigger: { channelId: await prepareStatusChannel(channelName) },
        });
    },

    dismissStatus: () => Notifications.dismissNotificationAsync(STATUS_ID),

    async raiseAlert(alert) {
        if (phoneDevice.isAppVisible() && alert.kind !== 'test') return playAlert(alert, 'haptics');
        let isPlayedBySystem = false;
        try {
            isPlayedBySystem = await postAlertNotification(alert);
        } finally {
            if (!isPlayedBySystem) await playAlert(alert, 'motor');
        }
    },

    dismissGuidanceAlert: () => Notifications.dismissNotificationAsync(GUIDANCE_ALERT_ID),

    async scheduleStallWarning(message, delayS) {
        const { channelId } = await prepareAlertChannel('stall', URGENT_STYLE, message);
        await Notifications.dismissNotificationAsync(STALL_WARNING_ID);
        await Notifications.scheduleNotificationAsync({
            identifier: STALL_WARNING_ID,
            content: createContent(message, URGENT_STYLE),
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
                seconds: delayS,
                channelId,
            },
        });
    },

    async cancelStallWarning() {
        await Notifications.cancelScheduledNotificationAsync(STALL_WARNING_ID);
        await Notifications.dismissNotificationAsync(STALL_WARNING_ID);
    },

    subscribeToTaps(onTap) {
        const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
        return () => subscription.remove();
    },
};
