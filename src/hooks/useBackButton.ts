import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../providers/runtime';

/** Consumes Android's back button while the component is mounted. */
export function useBackButton(onBack: () => void): void {
    const { device } = useServices();
    const handleBack = useEffectEvent(onBack);
    useEffect(() => device.subscribeToBackButton(() => handleBack()), [device]);
}
