import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { createApp } from '../src/App';
import { openExpoSqlite } from '../src/platform/openExpoSqlite';
import { systemClock } from '../src/platform/systemClock';
import { createCoreServices } from '../src/services/createCoreServices';
import { memoizeAsync } from '../src/services/memoizeAsync';
import { BrowserSlider } from './browser/BrowserSlider';
import { createBrowserFeaturePorts } from './browser/createBrowserFeaturePorts';
import { createBrowserMapView } from './browser/createBrowserMapView';
import { createBrowserPhone } from './browser/createBrowserPhone';
import { SimulatorShell } from './simulator/SimulatorShell';
import { TrailSimulator } from './simulator/TrailSimulator';
import { createSimulatedCorePorts } from './standIns/createSimulatedCorePorts';

const phone = createBrowserPhone();
const corePorts = createSimulatedCorePorts(phone, openExpoSqlite, systemClock.sleep);
const getCoreServices = memoizeAsync(() => createCoreServices(corePorts));
const simulator = new TrailSimulator(phone, getCoreServices);

const App = createApp({
    getCoreServices,
    deviceLocale: phone.state.locale,
    featurePorts: createBrowserFeaturePorts(phone),
    viewPorts: {
        MapView: createBrowserMapView((position) => simulator.consumeMapClick(position)),
        SheetTextInput: TextInput,
        Slider: BrowserSlider,
    },
});

// The browser tests and the console drive the simulator through this global.
Object.assign(window, { simulator });
void simulator.runClock();
registerRootComponent(() => <SimulatorShell simulator={simulator} app={<App />} />);
