import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { MapStyle } from '../../model/settings';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';

/** Over a map, the status bar contrasts with the map style and not with the theme. */
export function MapStatusBar({ mapStyle }: { mapStyle?: MapStyle }) {
    const settings = useAppSelector(selectSettings);
    const isMapDark = (mapStyle ?? settings.mapStyle) === 'satellite';
    return useIsFocused() && <StatusBar style={isMapDark ? 'light' : 'dark'} />;
}
