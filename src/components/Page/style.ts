import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/metrics';

export const HERO_HEIGHT = 280;
export const HERO_OVERLAP = 28;

export const useStyles = createStyleHook((colors) => ({
    page: { flex: 1, backgroundColor: colors.background },
    header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    title: { marginTop: SPACING.xl },
    content: {
        flexGrow: 1,
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.xl,
    },
    heroContent: { marginTop: -HERO_OVERLAP },
    heroCredit: {
        position: 'absolute',
        start: SPACING.lg,
        end: SPACING.lg,
        bottom: HERO_OVERLAP + SPACING.xs,
    },
    statusBarBackground: {
        position: 'absolute',
        top: 0,
        start: 0,
        end: 0,
        backgroundColor: colors.background,
    },
    floatingBack: { position: 'absolute', start: SPACING.md },
}));
