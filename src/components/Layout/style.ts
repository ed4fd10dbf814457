import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const LEFT_TO_RIGHT_STYLE = { direction: 'ltr' } as const;

export const gapStyles = StyleSheet.create({
    xs: { gap: SPACING.xs },
    sm: { gap: SPACING.sm },
    md: { gap: SPACING.md },
    lg: { gap: SPACING.lg },
});

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
    card: { backgroundColor: colors.card, borderRadius: RADIUS.card, padding: SPACING.lg },
    divider: { height: 1, backgroundColor: colors.border },
}));
