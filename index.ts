import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { corePorts } from './src/platform/corePorts';
import { defineLocationTask } from './src/platform/location/locationTask';
import { createCoreServices } from './src/services/createCoreServices';
import { memoizeAsync } from './src/services/memoizeAsync';

const getCoreServices = memoizeAsync(() => createCoreServices(corePorts));

// At module level, because an event for an undefined task unregisters that task.
defineLocationTask(async (fixes) => (await getCoreServices()).hike.handleFixes(fixes));

// Lazy, so that a runtime started only for the location task evaluates no screen code.
registerRootComponent(
    lazy(async () => {
        const { createApp } = await import('./src/App');
        const { featurePorts, viewPorts } = await import('./src/platform/screenPorts');
        const deviceLocale = corePorts.device.getLocale();
        return { default: createApp({ getCoreServices, deviceLocale, featurePorts, viewPorts }) };
    }),
);
