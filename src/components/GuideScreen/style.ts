import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../theme/colors';
import { CENTERED, RADIUS } from '../../theme/metrics';

export const styles = StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'flex-start' },
    stepIcon: {
        ...CENTERED,
        width: 40,
        height: 40,
        borderRadius: RADIUS.card,
        backgroundColor: BRAND_COLORS.petrol,
    },
});
