import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
    bar: { height: '100%', borderRadius: 4, backgroundColor: colors.chart },
    spinner: { padding: SPACING.xl },
}));
