import { FRESH_INSTALL } from '../../dev/standIns/SimulatedPhone';
import { connectStore } from '../../src/store/connectStore';
import { createStore } from '../../src/store/createStore';
import { selectIsForegroundOnly } from '../../src/store/selectors';
import { requestLocationIntent } from '../../src/store/thunks/locationIntents';
import { closeSheet } from '../../src/store/uiSlice';
import { flushAsyncWork, TestHiker } from '../support/TestHiker';

describe.each(['android', 'ios'])('on %s', (system) => {
    let hiker, store, prompts, promptAnswer;

    function createConnectedStore() {
        store = createStore(hiker.services);
        connectStore(store, hiker.services);
    }

    beforeEach(async () => {
        hiker = await TestHiker.create({ phoneState: { ...FRESH_INSTALL, system } });
        prompts = [];
        hiker.phone.setPromptHandler(async (prompt) => {
            prompts.push(prompt);
            return promptAnswer;
        });
        createConnectedStore();
    });

    const getLocationState = () => store.getState().service.permissions.location;
    const getSheetType = () => store.getState().ui.sheet?.type;
    const tapRecord = () => store.dispatch(requestLocationIntent({ type: 'record' }));

    async function tapRecordAndAnswer(answer) {
        promptAnswer = answer;
        await tapRecord();
        await hiker.hike.permissions.requestLocation();
        await flushAsyncWork();
    }

    async function changeInSystemSettings(access) {
        hiker.phone.updateState({ isSettingsOpen: true });
        hiker.phone.updateAccess(access);
        await hiker.openApp();
    }

    test('never asked: Record explains before any prompt', async () => {
        await tapRecord();
        expect([getLocationState(), getSheetType(), prompts]).toEqual([
            'neverAsked',
            'permission',
            [],
        ]);
    });

    test('while in use: the tapped recording starts with the location task', async () => {
        await tapRecordAndAnswer('allow');
        expect([getLocationState(), hiker.phone.state.isTaskRunning]).toEqual(['whileInUse', true]);
    });

    test('the readiness sheet opens after the first start only', async () => {
        await tapRecordAndAnswer('allow');
        expect(getSheetType()).toBe('readiness');
        await hiker.hike.discardRecording();
        await tapRecord();
        expect(getSheetType()).toBeUndefined();
    });

    test('denied: only Android can ask again', async () => {
        await tapRecordAndAnswer('deny');
        expect(getLocationState()).toBe(system === 'android' ? 'denied' : 'blocked');
        expect(hiker.hike.recorder.status).toBeNull();
    });

    test('denied: nothing asks again by itself', async () => {
        await tapRecordAndAnswer('deny');
        await hiker.restartApp();
        createConnectedStore();
        hiker.hike.locationController.acquireForScreen();
        await flushAsyncWork();
        expect([getSheetType(), prompts]).toEqual([undefined, ['location']]);
    });

    test.each([
        ['blocked', { foreground: 'blocked' }],
        ['approximate', { foreground: 'granted', isPrecise: false }],
        ['serviceOff', { foreground: 'granted', isServiceEnabled: false }],
    ])(
        '%s: the recording starts on return from the system settings',
        async (expectedState, access) => {
            hiker.phone.updateAccess(access);
            await tapRecordAndAnswer('deny');
            expect([getLocationState(), hiker.phone.state.isSettingsOpen, prompts]).toEqual([
                expectedState,
                true,
                [],
            ]);
            await changeInSystemSettings({
                foreground: 'granted',
                isPrecise: true,
                isServiceEnabled: true,
            });
            expect(hiker.hike.recorder.status.state).toBe('recording');
        },
    );

    test('a dismissed request is not carried out later', async () => {
        await tapRecord();
        store.dispatch(closeSheet());
        await changeInSystemSettings({ foreground: 'granted' });
        expect(hiker.hike.recorder.status).toBeNull();
    });

    test('approximate: follow-me works', async () => {
        await changeInSystemSettings({ foreground: 'granted', isPrecise: false });
        await store.dispatch(requestLocationIntent({ type: 'followMe' }));
        expect(store.getState().ui.isFollowMeEnabled).toBe(true);
    });

    test('always: there is no warning', async () => {
        await tapRecordAndAnswer('allow');
        await hiker.hike.permissions.requestBackgroundLocation();
        expect([getLocationState(), selectIsForegroundOnly(store.getState())]).toEqual([
            'always',
            false,
        ]);
    });

    test('background denied: the app warns and keeps the fixes that arrive', async () => {
        await tapRecordAndAnswer('allow');
        promptAnswer = 'deny';
        await hiker.hike.permissions.requestBackgroundLocation();
        expect(selectIsForegroundOnly(store.getState())).toBe(true);
        await hiker.turnScreenOff();
        await hiker.standStill(11);
        expect(hiker.hike.recorder.status.pointCount).toBe(2);
    });

    test('service refused: the app warns and records from the watch', async () => {
        hiker.phone.updateState({ isServiceRefused: true });
        await tapRecordAndAnswer('allow');
        await hiker.standStill(11);
        expect(selectIsForegroundOnly(store.getState())).toBe(true);
        expect(hiker.hike.recorder.status.pointCount).toBe(2);
    });

    test('allowed once: the expiry is recognized after a restart', async () => {
        await tapRecordAndAnswer('allowOnce');
        await hiker.hike.discardRecording();
        hiker.phone.expireOneTimeGrant();
        await hiker.restartApp();
        expect(hiker.hike.permissions.current).toMatchObject({
            location: 'expired',
            canRequestLocation: true,
        });
    });

    test('revoked mid-hike: the same recording continues once access is back', async () => {
        await tapRecordAndAnswer('allow');
        await hiker.standStill(1);
        hiker.phone.updateState({ isTaskRunning: false });
        await changeInSystemSettings({ foreground: 'blocked' });
        expect(getLocationState()).toBe('revoked');
        await changeInSystemSettings({ foreground: 'granted' });
        await hiker.standStill(10);
        expect(hiker.hike.recorder.status.pointCount).toBe(2);
    });

    test('notifications denied: the state is shown and recording continues', async () => {
        await tapRecordAndAnswer('allow');
        promptAnswer = 'deny';
        await hiker.hike.permissions.requestNotifications();
        await hiker.standStill(1);
        expect(store.getState().service).toMatchObject({
            permissions: { notifications: system === 'android' ? 'denied' : 'blocked' },
            recording: { pointCount: 1 },
        });
    });

    test('location stops when the last screen that needs it is gone', async () => {
        await changeInSystemSettings({ foreground: 'granted' });
        const releaseLocation = hiker.hike.locationController.acquireForScreen();
        await flushAsyncWork();
        expect(hiker.hike.locationController.mode).toBe('watch');
        releaseLocation();
        await flushAsyncWork();
        expect(hiker.hike.locationController.mode).toBe('off');
    });

    test('the store receives no fix while the app is off screen', async () => {
        await tapRecordAndAnswer('allow');
        await hiker.turnScreenOff();
        const stateBefore = store.getState();
        await hiker.standStill(30);
        expect(store.getState()).toBe(stateBefore);
        await hiker.openApp();
        expect(store.getState().service.recording.pointCount).toBe(3);
    });
});
