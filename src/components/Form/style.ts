import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED, RADIUS, SPACING, TOUCH_SIZE } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';

export const useStyles = createStyleHook((colors) => ({
    input: { minHeight: TOUCH_SIZE, fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
    leftAligned: { textAlign: 'left', writingDirection: 'ltr' },
    rightAligned: { textAlign: 'right' },
    outlined: {
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.button,
        borderColor: colors.secondaryText,
    },
    multiline: { minHeight: 80, paddingVertical: SPACING.md, verticalAlign: 'top' },
    invalid: { borderWidth: 2, borderColor: colors.danger },
    search: { paddingStart: SPACING.md, borderRadius: RADIUS.button, backgroundColor: colors.card },
    searchInput: { flex: 1, minWidth: 0 },
    slider: { height: TOUCH_SIZE },
    switchTrack: {
        width: 52,
        padding: SPACING.xs,
        borderRadius: 16,
        alignItems: 'flex-start',
        backgroundColor: colors.secondaryText,
    },
    switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
    switchThumb: {
        ...CENTERED,
        width: 24,
        height: 24,
        borderRadius: 12,
        backgroundColor: colors.card,
    },
    choice: {
        ...CENTERED,
        flexDirection: 'row',
        minWidth: '22%',
        flexGrow: 1,
        gap: 2,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.button,
        backgroundColor: colors.background,
    },
    gridChoice: { flexBasis: '30%', paddingHorizontal: 0 },
    selectedChoice: { backgroundColor: colors.mint },
    optionGrid: { gap: 0, marginHorizontal: -SPACING.xs },
    option: { ...CENTERED, width: TOUCH_SIZE, height: TOUCH_SIZE },
    swatch: {
        ...CENTERED,
        width: 36,
        height: 36,
        borderRadius: 18,
        borderWidth: 1,
        borderColor: colors.secondaryText,
    },
}));
