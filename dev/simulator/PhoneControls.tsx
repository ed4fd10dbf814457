import { browserFiles } from '../browser/browserFiles';
import { Select, Toggle } from './controls';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

export function PhoneControls({ simulator }: { simulator: TrailSimulator }) {
    const { phone } = simulator;
    const { phoneState: state } = useSimulatorState(simulator);

    const openLink = () => {
        const url = prompt('Link', 'geo:45.4641,14.0205?z=15');
        if (url) phone.openLink(url);
    };
    const shareFiles = async () => {
        const files = await browserFiles.pickFiles({ multiple: true });
        if (files.length > 0) phone.events.emit('incomingContent', { type: 'files', files });
    };
    return (
        <>
            <h2>Phone</h2>
            <Toggle
                label="Screen off"
                value={!state.isScreenOn}
                onChange={(isOff) => phone.updateState({ isScreenOn: !isOff })}
            />
            <Toggle
                label="Flight mode"
                value={!state.isOnline}
                onChange={(isOffline) => phone.updateState({ isOnline: !isOffline })}
            />
            <Toggle
                label="Disk full"
                value={state.isDiskFull}
                onChange={(isDiskFull) => phone.updateState({ isDiskFull })}
            />
            <Toggle
                label="Refuse the location service"
                value={state.isServiceRefused}
                onChange={(isServiceRefused) => phone.updateState({ isServiceRefused })}
            />
            <Select
                label="Compass sensor"
                value={state.compass}
                options={{ working: 'Working', disturbed: 'Disturbed', absent: 'Absent' }}
                onChange={(compass) => phone.updateState({ compass })}
            />
            <label>
                Heading {Math.round(state.headingDeg)}°
                <input
                    type="range"
                    min={0}
                    max={359}
                    value={state.headingDeg}
                    onChange={(event) =>
                        phone.updateState({ headingDeg: event.target.valueAsNumber })
                    }
                />
            </label>
            <div className="buttons">
                <button onClick={() => simulator.killApp({ isForceStop: false })}>
                    Kill (swipe away)
                </button>
                <button onClick={() => simulator.killApp({ isForceStop: true })}>Force-stop</button>
                <button onClick={() => phone.updateState({ isSettingsOpen: true })}>
                    System settings
                </button>
                <button onClick={() => phone.backHandlers.at(-1)?.()}>Back button</button>
                <button onClick={openLink}>Open a link</button>
                <button onClick={shareFiles}>Share files in</button>
            </div>
            <p>
                Location task {state.isTaskRunning ? 'running' : 'stopped'} · screen{' '}
                {state.screenLockTags.length > 0 ? 'kept on' : 'may sleep'}
            </p>
        </>
    );
}
