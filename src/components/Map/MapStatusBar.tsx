import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { MapStyle } from '../../model/settings';
import { useMapStyle } from './useMapStyle';

/** Over a map, the status bar contrasts with the map style and not with the theme. */
export function MapStatusBar({ mapStyle }: { mapStyle?: MapStyle }) {
    const isMapDark = useMapStyle(mapStyle) === 'satellite';
    return useIsFocused() && <StatusBar style={isMapDark ? 'light' : 'dark'} />;
}
