import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../providers/runtime';
import { useIsScreenActive } from './useIsScreenActive';

/** The clock in milliseconds, rounded down to `resolutionMs`. It does not tick off screen. */
export function useCurrentTime(resolutionMs = 1000): number {
    const { clock } = useServices();
    const isScreenActive = useIsScreenActive();
    const subscribeToTicks = useCallback(
        (onTick: () => void) => {
            const timer = isScreenActive ? setInterval(onTick, resolutionMs) : undefined;
            return () => clearInterval(timer);
        },
        [isScreenActive, resolutionMs],
    );
    return useSyncExternalStore(
        subscribeToTicks,
        () => Math.floor(clock.getTimeMs() / resolutionMs) * resolutionMs,
    );
}
