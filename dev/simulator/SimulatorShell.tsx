import './simulator.css';
import { type ComponentType, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { FILL_PARENT } from '../../src/theme/metrics';
import { isAppVisible } from '../standIns/SimulatedPhone';
import { HikerControls } from './HikerControls';
import { PhoneControls } from './PhoneControls';
import { NotificationList, SystemScreens } from './SystemScreens';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

/** react-native-web mirrors the layout below a View with the web-only `dir` prop. */
const LocaleView = View as unknown as ComponentType<ViewProps & { dir: 'ltr' | 'rtl' }>;

export function SimulatorShell({ simulator, app }: { simulator: TrailSimulator; app: ReactNode }) {
    const { phoneState } = useSimulatorState(simulator);
    const [isPanelOpen, setIsPanelOpen] = useState(false);
    const [initialPhoneState] = useState(phoneState);
    const { alerts } = phoneState;
    const isVibrating = alerts.length > initialPhoneState.alerts.length && alerts.at(-1)?.vibrate;

    return (
        <div className="shell">
            <main className="phone">
                <div className="app" inert={!isAppVisible(phoneState)}>
                    {phoneState.isAppOpen && (
                        <LocaleView
                            dir={initialPhoneState.isRightToLeft ? 'rtl' : 'ltr'}
                            style={FILL_PARENT}
                        >
                            {app}
                        </LocaleView>
                    )}
                </div>
                <SystemScreens simulator={simulator} />
                {isVibrating && (
                    <div key={alerts.length} className="vibration" aria-hidden>
                        Vibrating
                    </div>
                )}
            </main>
            <aside className={isPanelOpen ? 'panel open' : 'panel'} aria-label="Trail simulator">
                <h1>Trail simulator</h1>
                <HikerControls simulator={simulator} />
                <PhoneControls simulator={simulator} />
                <h2>Notifications</h2>
                <NotificationList simulator={simulator} />
                <p>Alerts so far: {alerts.length}</p>
            </aside>
            <button
                className="handle"
                aria-label="Toggle the trail simulator"
                onClick={() => setIsPanelOpen(!isPanelOpen)}
            />
        </div>
    );
}
