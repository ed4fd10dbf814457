import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    toast: {
        ...FLOATING_SHADOW,
        position: 'absolute',
        start: SPACING.md,
        end: SPACING.md,
        bottom: 76,
        paddingStart: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: BRAND_COLORS.petrol,
    },
    // Clear of the stats bar and the follow-me button.
    overMap: { bottom: 224 },
    message: { paddingVertical: SPACING.md },
});
