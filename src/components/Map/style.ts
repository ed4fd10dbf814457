import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { FILL_PARENT, FLOATING_SHADOW, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    canvas: FILL_PARENT,
    nonInteractive: { pointerEvents: 'none' },
    chrome: {
        flex: 1,
        gap: SPACING.sm,
        padding: SPACING.md,
        paddingBottom: SPACING.sm,
        pointerEvents: 'box-none',
    },
    chromeRow: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: SPACING.sm,
        pointerEvents: 'box-none',
    },
    bottomAligned: { alignItems: 'flex-end' },
    chromeFill: { flex: 1 },
    // Where the cards leave little height, the buttons wrap into a row.
    chromeColumn: {
        maxHeight: '100%',
        flexWrap: 'wrap',
        gap: SPACING.sm,
        pointerEvents: 'box-none',
    },
    floatingCard: { ...FLOATING_SHADOW, padding: SPACING.md },
    header: { alignItems: 'flex-start', zIndex: 1 },
    headerCard: { flex: 1, gap: 0, paddingVertical: SPACING.xs },
    legend: { flex: 1, gap: 2, alignItems: 'flex-start', pointerEvents: 'box-none' },
    scale: {
        paddingHorizontal: 2,
        borderWidth: 2,
        borderTopWidth: 0,
        borderColor: BRAND_COLORS.black,
        backgroundColor: BRAND_COLORS.mapLabelBackground,
    },
    credit: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        columnGap: SPACING.xs,
        paddingHorizontal: 2,
        borderRadius: 2,
        backgroundColor: BRAND_COLORS.mapLabelBackground,
    },
    creditText: { fontSize: 10, lineHeight: 13 },
});
