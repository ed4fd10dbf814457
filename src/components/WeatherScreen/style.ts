import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    hours: { gap: SPACING.sm, paddingBottom: SPACING.xs },
    hour: {
        minWidth: 68,
        gap: SPACING.xs,
        alignItems: 'center',
        padding: SPACING.sm,
        borderRadius: RADIUS.button,
        backgroundColor: colors.background,
    },
}));
