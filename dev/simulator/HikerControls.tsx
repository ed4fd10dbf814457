import { useEffect, useState } from 'react';
import { selectTracks } from '../../src/storage/tracks';
import { Select, Toggle } from './controls';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

export function HikerControls({ simulator }: { simulator: TrailSimulator }) {
    const { simulatorState: state, phoneState } = useSimulatorState(simulator);
    const [trackNames, setTrackNames] = useState<Record<string, string>>({});

    useEffect(() => {
        void simulator.getCoreServices().then(({ database, events }) => {
            const loadTrackNames = async () =>
                setTrackNames(
                    Object.fromEntries(
                        (await selectTracks(database)).map(({ id, name }) => [id, name]),
                    ),
                );
            events.on('tracksChanged', loadTrackNames);
            return loadTrackNames();
        });
    }, [simulator]);

    return (
        <>
            <h2>Hiker · {new Date(phoneState.timeMs).toLocaleTimeString('en-GB')}</h2>
            <Select
                label="Walks"
                value={state.chosenTrackId}
                options={{ '': 'The followed track', ...trackNames }}
                onChange={(chosenTrackId) => simulator.updateState({ chosenTrackId })}
            />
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
