import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    screen: { overflow: 'hidden' },
    frame: {
        flex: 1,
        minHeight: 140,
        pointerEvents: 'none',
        borderWidth: 3,
        borderRadius: RADIUS.card,
        borderColor: BRAND_COLORS.petrol,
        // Dims the map outside the frame.
        boxShadow: '0 0 0 800px rgba(13, 14, 14, 0.25)',
    },
    options: { flexShrink: 1 },
    optionsContent: { gap: SPACING.md },
});
