import { Asset } from 'expo-asset';
import { getAlertStyle } from '../../src/platform/push/alertStyles';
import { type PhoneState, SimulatedPhone } from '../standIns/SimulatedPhone';
import { readLocalState, writeLocalState } from './localState';

const STORAGE_KEY = 'phone';

/** A phone whose state survives a page reload, which therefore acts as a killed process. */
export function createBrowserPhone(): SimulatedPhone {
    const storedState = readLocalState<PhoneState>(STORAGE_KEY);
    const phone = new SimulatedPhone({
        ...storedState,
        timeMs: Math.max(storedState.timeMs ?? 0, Date.now()),
        screenLockTags: [],
        locale: {
            languageTags: [...navigator.languages],
            usesImperialUnits: navigator.language === 'en-US',
            uses24HourClock: null,
        },
    });
    phone.events.on('stateChanged', () => writeLocalState(STORAGE_KEY, phone.state));
    phone.events.on('reloadRequested', () => location.reload());
    phone.watchState(
        (state) => state.alerts.at(-1),
        (alert) => {
            if (!alert?.beep) return;
            const { soundAsset } = getAlertStyle({
                ...alert,
                kind: alert.kind === 'stall' ? 'offRoute' : alert.kind,
            });
            // Browsers refuse to play sound before the first click on the page.
            new Audio(Asset.fromModule(soundAsset).uri).play().catch(() => undefined);
        },
    );
    return phone;
}
