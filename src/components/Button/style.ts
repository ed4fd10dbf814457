import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_SIZE } from '../../theme/metrics';

export const styles = StyleSheet.create({
    container: { maxWidth: '100%' },
    grow: { flexGrow: 1 },
    button: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    compact: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
    iconButton: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: RADIUS.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
    floating: FLOATING_SHADOW,
});
