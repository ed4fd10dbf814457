import type { SliderProps } from '@react-native-community/slider';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Clock } from './clock';
import type { CompassSensors } from './compass';
import type { Device } from './device';
import type { ElevationSource } from './elevationSource';
import type { Files, Links } from './files';
import type { LocationProvider } from './location';
import type { MapViewComponent } from './mapView';
import type { Network } from './network';
import type { PushChannel } from './pushChannel';
import type { OpenSqlite } from './sqlite';
import type { TileFiles, TileSource } from './tiles';
import type { WeatherSource } from './weatherSource';

/** What a runtime with no screen needs to process a fix. */
export interface CorePorts {
    clock: Clock;
    device: Device;
    location: LocationProvider;
    push: PushChannel;
    openSqlite: OpenSqlite;
}

export interface FeaturePorts {
    compass: CompassSensors;
    elevationSource: ElevationSource;
    files: Files;
    links: Links;
    network: Network;
    tileFiles: TileFiles;
    tileSource: TileSource;
    weatherSource: WeatherSource;
}

/** Components whose phone implementation does not work in a browser. */
export interface ViewPorts {
    MapView: MapViewComponent;
    SheetTextInput: ComponentType<TextInputProps>;
    Slider: ComponentType<SliderProps>;
}
