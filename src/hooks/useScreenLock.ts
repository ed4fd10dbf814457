import { useEffect } from 'react';
import { useServices } from '../providers/runtime';

/** Keeps the screen on while `isEnabled`. */
export function useScreenLock(tag: string, isEnabled: boolean): void {
    const { device } = useServices();
    useEffect(
        () => (isEnabled ? device.acquireScreenLock(tag) : undefined),
        [device, tag, isEnabled],
    );
}
