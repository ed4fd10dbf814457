import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    thumbnail: {
        width: 72,
        height: 72,
        borderRadius: RADIUS.button,
        backgroundColor: colors.background,
    },
    figures: { rowGap: 0, columnGap: 10 },
}));
