import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';

/** The bar covers this much of the screen above it, which shows behind its rounded corners. */
export const TAB_BAR_OVERLAP = RADIUS.card;

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        marginTop: -TAB_BAR_OVERLAP,

        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        backgroundColor: BRAND_COLORS.petrol,
    },
    tab: { flex: 1, height: 64, gap: 2, alignItems: 'center', justifyContent: 'center' },
    indicator: {
        position: 'absolute',
        bottom: 5,
        width: 16,
        height: 3,
        borderRadius: 2,
        backgroundColor: BRAND_COLORS.mint,
    },
    label: { fontSize: 12 },
});
