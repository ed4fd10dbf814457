import * as Audio from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { localPushChannel } from './localPushChannel';

jest.mock('expo-haptics');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const ALERT = {
    kind: 'offRoute',
    title: 'Off route',
    body: '80 m',
    channelName: 'Off route',
    beep: true,
    vibrate: true,
};
const player = { play: jest.fn(), seekTo: jest.fn() };
const getLastNotification = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const countOwnSignals = () => ({
    sounds: player.play.mock.calls.length,
    vibrations: Vibration.vibrate.mock.calls.length,
});

beforeEach(() => {
    AppState.currentState = 'background';
    jest.spyOn(Vibration, 'vibrate');
    Audio.createAudioPlayer.mockReturnValue(player);
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
});

if (Platform.OS === 'android') {
    test('off screen, an alarm channel sounds and vibrates instead of the app', async () => {
        await localPushChannel.raiseAlert(ALERT);
        const [channelId, channel] = Notifications.setNotificationChannelAsync.mock.lastCall;
        expect(channel).toMatchObject({
            sound: 'alarm.wav',
            enableVibrate: true,
            audioAttributes: { usage: 4 },
        });
        expect(getLastNotification().trigger).toEqual({ channelId });
        expect(countOwnSignals()).toEqual({ sounds: 0, vibrations: 0 });
    });

    test('a vibrate-only alert has its own channel and a pattern that keeps it from being silent', async () => {
        await localPushChannel.raiseAlert({ ...ALERT, beep: false });
        expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
            'offRoute-vibrate-v1',
            { sound: null },
        ]);
        expect(getLastNotification().content).toMatchObject({
            sound: false,
            vibrate: expect.any(Array),
        });
    });

    test('a channel that the user has blocked falls back to the app', async () => {
        Notifications.setNotificationChannelAsync.mockResolvedValue({
            importance: Notifications.AndroidImportance.NONE,
        });
        await localPushChannel.raiseAlert(ALERT);
        expect(countOwnSignals()).toEqual({ sounds: 1, vibrations: 1 });
    });
} else {
    test('off screen, the app sounds and vibrates beside a time-sensitive notification', async () => {
        await localPushChannel.raiseAlert(ALERT);
        expect(getLastNotification().content).toMatchObject({
            sound: false,
            interruptionLevel: 'timeSensitive',
        });
        expect(countOwnSignals()).toEqual({ sounds: 1, vibrations: 1 });
    });
}

test.each([
    [
        { beep: true, vibrate: false },
        { sounds: 1, vibrations: 0 },
    ],
    [
        { beep: false, vibrate: true },
        { sounds: 0, vibrations: 1 },
    ],
])('with notifications denied, the toggles %j give %j', async (toggles, expectedCounts) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await localPushChannel.raiseAlert({ ...ALERT, ...toggles });
    expect(countOwnSignals()).toEqual(expectedCounts);
});

test('a notification that cannot be posted still sounds and vibrates', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not posted'));
    await expect(localPushChannel.raiseAlert(ALERT)).rejects.toThrow('Not posted');
    expect(countOwnSignals()).toEqual({ sounds: 1, vibrations: 1 });
});

test('on screen, an alert uses haptics and posts no notification', async () => {
    AppState.currentState = 'active';
    await localPushChannel.raiseAlert(ALERT);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the status is one sticky, silent notification', async () => {
    await localPushChannel.showStatus(ALERT);
    expect(getLastNotification()).toMatchObject({
        identifier: 'recording-status',
        content: { sticky: true, autoDismiss: false, sound: false },
    });
});

test('the stall warning is scheduled with the system under the identifier that cancels it', async () => {
    await localPushChannel.scheduleStallWarning(ALERT, 240);
    await localPushChannel.cancelStallWarning();
    expect(getLastNotification().trigger).toMatchObject({ type: 'timeInterval', seconds: 240 });
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
        getLastNotification().identifier,
    );
});
