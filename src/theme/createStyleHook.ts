import { StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { useIsDarkTheme } from './useColors';

/** Builds a style sheet for each theme and returns the hook that selects between them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: Colors) => Styles,
): () => Styles {
    const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
    return function useStyles() {
        return useIsDarkTheme() ? darkStyles : lightStyles;
    };
}
