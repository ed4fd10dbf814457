import { loadAsync as loadFonts } from 'expo-font';
import { type ComponentType, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from './components/AppRoot/AppRoot';
import { ICON_FONT } from './components/Icon/Icon';
import { LaunchScreen } from './components/LaunchScreen/LaunchScreen';
import type { FeaturePorts, ViewPorts } from './ports';
import type { DeviceLocale } from './ports/device';
import type { CoreServices } from './services/createCoreServices';
import { createServices } from './services/createServices';
import { runIsolated } from './services/events';
import { memoizeAsync } from './services/memoizeAsync';
import { syncLayoutDirection } from './services/settings/syncLayoutDirection';
import { connectStore } from './store/connectStore';
import { createStore } from './store/createStore';
import { FONT_ASSETS } from './theme/typography';

interface AppDependencies {
    /** Returns the instance that the location task also uses. */
    getCoreServices(): Promise<CoreServices>;
    /** Selects the language of the message shown when the database does not open. */
    deviceLocale: DeviceLocale;
    featurePorts: FeaturePorts;
    viewPorts: ViewPorts;
}

export function createApp({
    getCoreServices,
    deviceLocale,
    featurePorts,
    viewPorts,
}: AppDependencies): ComponentType {
    // Android can mount the app again in a runtime that the location task has kept alive.
    const getRuntime = memoizeAsync(async () => {
        const [core] = await Promise.all([
            getCoreServices(),
            loadFonts({ ...FONT_ASSETS, ...ICON_FONT }),
        ]);
        const services = await createServices(core, featurePorts);
        await runIsolated(services.events, () => syncLayoutDirection(services));
        const store = createStore(services);
        connectStore(store, services);
        return { services, store };
    });

    return function App() {
        const [launch, setLaunch] = useState<
            Awaited<ReturnType<typeof getRuntime>> | 'pending' | 'failed'
        >('pending');
        useEffect(() => {
            if (launch !== 'pending') return;
            getRuntime().then(setLaunch, (error: unknown) => {
                console.error(error);
                setLaunch('failed');
            });
        }, [launch]);

        return (
            <SafeAreaProvider>
                {typeof launch === 'string' ? (
                    <LaunchScreen
                        deviceLocale={deviceLocale}
                        hasFailed={launch === 'failed'}
                        onRetry={() => setLaunch('pending')}
                    />
                ) : (
                    <AppRoot {...launch} viewPorts={viewPorts} />
                )}
            </SafeAreaProvider>
        );
    };
}
