import { createStyleHook } from '../../theme/createStyleHook';
import { FILL_PARENT, RADIUS, SPACING, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    overlay: FILL_PARENT,
    backdrop: { ...FILL_PARENT, backgroundColor: colors.scrim },
    background: {
        backgroundColor: colors.card,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
    handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    header: { paddingBottom: SPACING.md, backgroundColor: colors.card },
    iconTile: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: RADIUS.card,
        backgroundColor: colors.mint,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
