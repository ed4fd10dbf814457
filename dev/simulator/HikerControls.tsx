import { Select, Toggle } from './controls';
import { TrackSelect } from './TrackSelect';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

export function HikerControls({ simulator }: { simulator: TrailSimulator }) {
    const { simulatorState: state, phoneState } = useSimulatorState(simulator);
    return (
        <>
            <h2>Hiker · {new Date(phoneState.timeMs).toLocaleTimeString('en-GB')}</h2>
            <TrackSelect simulator={simulator} />
            <label>
                Speed {state.speedFactor}×
                <input
                    type="range"
                    min={1}
                    max={60}
                    value={state.speedFactor}
                    onChange={(event) =>
                        simulator.updateState({ speedFactor: event.target.valueAsNumber })
                    }
                />
            </label>
            <Select
                label="GPS signal"
                value={state.signal}
                options={{ good: 'Good', weak: 'Weak', lost: 'Lost' }}
                onChange={(signal) => simulator.updateState({ signal })}
            />
            <Toggle
                label="Resting"
                value={!state.isWalking}
                onChange={(isResting) => simulator.updateState({ isWalking: !isResting })}
            />
            <div className="buttons">
                {state.detour ? (
                    <button onClick={() => simulator.updateState({ detour: null })}>
                        Return to the trail
                    </button>
                ) : (
                    <button onClick={() => simulator.strayFromPath()}>Stray 80 m</button>
                )}
                <button onClick={() => simulator.updateState({ isPlacing: !state.isPlacing })}>
                    {state.isPlacing ? 'Now click the map' : 'Place by click'}
                </button>
            </div>
        </>
    );
}
