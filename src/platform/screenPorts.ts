import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Slider from '@react-native-community/slider';
import type { FeaturePorts, ViewPorts } from '../ports';
import { expoCompass } from './expoCompass';
import { expoNetwork } from './expoNetwork';
import { createExpoTileFiles } from './files/createExpoTileFiles';
import { expoFiles } from './files/expoFiles';
import { expoLinks } from './files/expoLinks';
import { createHttpTileSource } from './http/createHttpTileSource';
import { createOpenMeteoSources } from './http/createOpenMeteoSources';
import { NativeMapView } from './map/NativeMapView';
import { systemClock } from './systemClock';

export const featurePorts: FeaturePorts = {
    compass: expoCompass,
    files: expoFiles,
    links: expoLinks,
    network: expoNetwork,
    tileFiles: createExpoTileFiles(),
    tileSource: createHttpTileSource(),
    ...createOpenMeteoSources({ baseUrl: 'https://api.open-meteo.com', clock: systemClock }),
};

export const viewPorts: ViewPorts = {
    MapView: NativeMapView,
    SheetTextInput: BottomSheetTextInput,
    Slider,
};
