import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    // On a small screen the strip shrinks and scrolls, so that the stats bar stays in view.
    strip: { flexShrink: 1, padding: 0 },
    alarm: { backgroundColor: colors.alarm },
    content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
    headline: { alignItems: 'baseline', flexShrink: 1, rowGap: 0 },
    summary: { rowGap: 0, paddingHorizontal: SPACING.xs },
    inlineToggle: { marginVertical: -SPACING.md, marginEnd: -SPACING.md },
    caution: { marginTop: SPACING.xs },
    alarmDetails: {
        padding: SPACING.sm,
        borderRadius: RADIUS.button,
        backgroundColor: colors.card,
    },
    // Takes back the padding of `alarmDetails`, so that the controls still fit one row.
    narrowAlarmDetails: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
    returnLabel: { paddingStart: SPACING.xs, paddingEnd: SPACING.md },
    // Without a basis, Yoga measures a row of growing children at full width and always wraps it.
    returnButtons: { flexGrow: 1, flexBasis: 220 },
}));
