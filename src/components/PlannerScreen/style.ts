import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { CENTERED, FILL_PARENT, TOUCH_SIZE } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';

export const styles = StyleSheet.create({
    total: { alignItems: 'baseline', paddingStart: 4 },
    handleLayer: { ...FILL_PARENT, overflow: 'hidden', pointerEvents: 'box-none' },
    handle: { ...CENTERED, position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE },
    vertex: {
        ...CENTERED,
        minWidth: 28,
        height: 28,
        paddingHorizontal: 2,
        borderWidth: 2,
        borderRadius: 14,
        borderColor: BRAND_COLORS.white,
        backgroundColor: BRAND_COLORS.petrol,
    },
    vertexNumber: { fontFamily: FONTS.medium, fontSize: 13, color: BRAND_COLORS.white },
    midpoint: {
        ...CENTERED,
        width: 20,
        height: 20,
        borderWidth: 1.5,
        borderRadius: 10,
        borderColor: BRAND_COLORS.petrol,
        backgroundColor: BRAND_COLORS.white,
    },
});
