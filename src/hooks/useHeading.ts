import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import type { Heading } from '../ports/compass';
import { useServices } from '../providers/runtime';
import { watchHeading } from '../services/compass/watchHeading';
import { useAppSelector } from '../store/hooks';
import { selectHasLocationAccess } from '../store/selectors';
import { useIsScreenActive } from './useIsScreenActive';

interface Options {
    isEnabled: boolean;
    intervalMs: number;
}

export function useHeading({ isEnabled, intervalMs }: Options): {
    heading: Heading | null;
    hasSensor: boolean;
} {
    const { compass } = useServices();
    const hasLocationAccess = useAppSelector(selectHasLocationAccess);
    const isActive = useIsScreenActive() && isEnabled;
    const [heading, setHeading] = useState<Heading | null>(null);
    const [hasSensor, setHasSensor] = useState(true);
    const updateHeading = useThrottledCallback(setHeading, intervalMs);

    useEffect(() => {
        if (!isActive) return;
        const subscription = watchHeading(compass, hasLocationAccess, updateHeading).catch(
            () => null,
        );
        void subscription.then((unsubscribe) => setHasSensor(unsubscribe !== null));
        return () => void subscription.then((unsubscribe) => unsubscribe?.());
    }, [compass, hasLocationAccess, isActive, updateHeading]);

    return { heading, hasSensor };
}
