import { useColorScheme } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export function useIsDarkTheme(): boolean {
    return useColorScheme() === 'dark';
}

export function useColors(): Colors {
    return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
