import { createContext, useContext, useMemo } from 'react';
import type { Formatter } from '../i18n/Formatter';
import type { ViewPorts } from '../ports';
import type { Services } from '../services/createServices';
import { runIsolated } from '../services/events';
import { useAppSelector } from '../store/hooks';

export const RuntimeContext = createContext<{ services: Services; viewPorts: ViewPorts } | null>(
    null,
);

function useRuntime() {
    const runtime = useContext(RuntimeContext);
    if (!runtime) throw new Error('RuntimeContext has no provider');
    return runtime;
}

export function useServices(): Services {
    return useRuntime().services;
}

export function useViewPorts(): ViewPorts {
    return useRuntime().viewPorts;
}

export function useIsRightToLeft(): boolean {
    return useServices().device.isLayoutRightToLeft();
}

export function useFormatter(): Formatter {
    const { localizer } = useServices();
    // The localizer replaces its formatter before the store receives `settingsChanged`.
    return useAppSelector(() => localizer.formatter);
}

/** Returns a function that runs a service call and shows its failure to the user. */
export function useRunAction(): (
    action: (services: Services) => Promise<unknown>,
) => Promise<unknown> {
    const services = useServices();
    return useMemo(
        () => (action) => runIsolated(services.events, () => action(services)),
        [services],
    );
}
