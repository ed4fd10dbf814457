import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { FILL_PARENT, RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    overlay: {
        ...FILL_PARENT,
        justifyContent: 'center',
        padding: SPACING.xl,
        backgroundColor: BRAND_COLORS.scrim,
    },
    blur: FILL_PARENT,
    card: { borderRadius: RADIUS.sheet, padding: 20, gap: SPACING.lg },
});
