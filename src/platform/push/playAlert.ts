import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import type { PushAlert } from '../../ports/pushChannel';
import { type AlertStyle, getAlertStyle } from './alertStyles';

const players = new Map<AlertStyle, AudioPlayer>();

/** Sounds and vibrates from the app's own process. A failure of one does not stop the other. */
export async function playAlert(
    alert: PushAlert,
    vibrationMethod: 'haptics' | 'motor',
): Promise<void> {
    const style = getAlertStyle(alert);
    await Promise.all([
        alert.vibrate && startVibration(style, vibrationMethod),
        alert.beep && playSound(style),
    ]);
}

async function startVibration(style: AlertStyle, method: 'haptics' | 'motor'): Promise<void> {
    if (method === 'motor') return Vibration.vibrate(style.vibrationPatternMs);
    await notificationAsync(
        style.isUrgent ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
    );
}

async function playSound(style: AlertStyle): Promise<void> {
    await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
    });
    const player = players.get(style) ?? createAudioPlayer(style.soundAsset);
    if (players.has(style)) await player.seekTo(0);
    players.set(style, player);
    player.play();
}
