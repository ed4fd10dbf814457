import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    card: {
        marginVertical: 'auto',
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        backgroundColor: colors.card,
    },
    artwork: { width: '100%', aspectRatio: 390 / 245 },
    content: { padding: SPACING.lg, paddingTop: 20 },
    body: { marginBottom: SPACING.sm },
}));
