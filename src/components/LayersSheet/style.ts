import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    grid: { alignItems: 'flex-start' },
    option: { flexBasis: '45%', flexGrow: 1, gap: SPACING.xs },
    preview: {
        height: 80,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: colors.border,
    },
    selectedPreview: { borderWidth: 3, borderColor: colors.primary },
    badge: {
        position: 'absolute',
        top: 6,
        end: 6,
        padding: SPACING.xs,
        borderRadius: RADIUS.card,
        backgroundColor: colors.mint,
    },
}));
