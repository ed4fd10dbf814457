import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_SIZE } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

export const styles = StyleSheet.create({
    screen: {
        flex: 1,
        gap: SPACING.xl,
        padding: SPACING.xl,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: BRAND_COLORS.petrol,
    },
    message: { ...TEXT_VARIANTS.body, textAlign: 'center', color: BRAND_COLORS.white },
    button: {
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xl,
        borderRadius: RADIUS.button,
        backgroundColor: BRAND_COLORS.mint,
    },
    buttonLabel: { ...TEXT_VARIANTS.label, color: BRAND_COLORS.black },
});
