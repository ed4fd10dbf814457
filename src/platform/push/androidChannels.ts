import {
    AndroidAudioUsage,
    AndroidImportance,
    AndroidNotificationVisibility,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { SignalMessage } from '../../ports/pushChannel';
import type { AlertStyle } from './alertStyles';

const STATUS_CHANNEL_ID = 'status-v1';

/** Creates or renames the channel on Android and returns its id. */
export async function prepareStatusChannel(name: string): Promise<string> {
    if (Platform.OS === 'android') {
        await setNotificationChannelAsync(STATUS_CHANNEL_ID, {
            name,
            importance: AndroidImportance.LOW,
            sound: null,
            enableVibrate: false,
            showBadge: false,
        });
    }
    return STATUS_CHANNEL_ID;
}

/** Android fixes sound and vibration when a channel is created, so each combination has its own. */
export async function prepareAlertChannel(
    topic: string,
    style: AlertStyle,
    { channelName, beep, vibrate }: SignalMessage,
): Promise<{ channelId: string; isAudible: boolean }> {
    const channelId = [topic, beep && 'beep', vibrate && 'vibrate', 'v1'].filter(Boolean).join('-');
    if (Platform.OS !== 'android') return { channelId, isAudible: false };
    const channel = await setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: style.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        sound: beep ? style.soundFileName : null,
        // Alarm usage sounds while the ringer is muted.
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: vibrate,
        vibrationPattern: vibrate ? style.vibrationPatternMs : null,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    });
    // The result carries the importance that the user may have lowered in the system settings.
    return {
        channelId,
        isAudible: channel === null || channel.importance >= AndroidImportance.DEFAULT,
    };
}
