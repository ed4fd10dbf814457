import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    toast: {
        ...FLOATING_SHADOW,
        position: 'absolute',
        start: SPACING.md,
        end: SPACING.md,
        // Clear of the tab bar, the stats bar and the follow-me button.
        bottom: 220,
        paddingStart: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: BRAND_COLORS.petrol,
    },
    message: { paddingVertical: SPACING.md },
});
