import { createStyleHook } from '../../theme/createStyleHook';
import { FILL_PARENT, RADIUS, SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    screen: { flexGrow: 1 },
    artworkSlot: { flexGrow: 1, minHeight: 190, marginBottom: -RADIUS.sheet },
    artwork: FILL_PARENT,
    panel: {
        padding: 20,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.card,
    },
    actions: { marginTop: SPACING.md },
}));
