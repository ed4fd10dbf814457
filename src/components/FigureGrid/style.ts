import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    grid: { alignItems: 'flex-start' },
    quantity: { alignItems: 'baseline', columnGap: SPACING.xs, rowGap: 0 },
});
