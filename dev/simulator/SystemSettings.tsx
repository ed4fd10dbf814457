import type { PhoneState, SimulatedPhone } from '../standIns/SimulatedPhone';
import { Toggle } from './controls';

export function SystemSettings({ phone, state }: { phone: SimulatedPhone; state: PhoneState }) {
    const { access } = state;
    const toStatus = (isAllowed: boolean) => (isAllowed ? 'granted' : 'blocked');
    return (
        <div className="system dark">
            <section>
                <h2>System settings</h2>
                <Toggle
                    label="Location switch"
                    value={access.isServiceEnabled}
                    onChange={(isServiceEnabled) => phone.updateAccess({ isServiceEnabled })}
                />
                <Toggle
                    label="Location permission"
                    value={access.foreground === 'granted'}
                    onChange={(isAllowed) =>
                        phone.updateAccess({ foreground: toStatus(isAllowed) })
                    }
                />
                <Toggle
                    label="Precise position"
                    value={access.isPrecise}
                    onChange={(isPrecise) => phone.updateAccess({ isPrecise })}
                />
                <Toggle
                    label="All the time"
                    value={access.background === 'granted'}
                    onChange={(isAllowed) =>
                        phone.updateAccess({ background: toStatus(isAllowed) })
                    }
                />
                <Toggle
                    label="Show notifications"
                    value={state.notificationPermission === 'granted'}
                    onChange={(isAllowed) =>
                        phone.updateState({ notificationPermission: toStatus(isAllowed) })
                    }
                />
                <Toggle
                    label="Battery optimisation"
                    value={state.isBatteryOptimized}
                    onChange={(isBatteryOptimized) => phone.updateState({ isBatteryOptimized })}
                />
                <button onClick={() => phone.updateState({ isSettingsOpen: false })}>
                    Back to Tarnway
                </button>
            </section>
        </div>
    );
}
