import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
        borderRadius: 14,
    },
});
