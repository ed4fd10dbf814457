import { useCallback, useSyncExternalStore } from 'react';
import type { TrailSimulator } from './TrailSimulator';

export function useSimulatorState(simulator: TrailSimulator) {
    const { phone } = simulator;
    const subscribe = useCallback(
        (onChange: () => void) => {
            phone.events.on('stateChanged', onChange);
            return () => phone.events.off('stateChanged', onChange);
        },
        [phone],
    );
    return {
        phoneState: useSyncExternalStore(subscribe, () => phone.state),
        simulatorState: useSyncExternalStore(subscribe, () => simulator.state),
    };
}
