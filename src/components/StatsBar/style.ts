import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    bar: { gap: SPACING.xs, paddingVertical: 10 },
    status: { maxWidth: '100%' },
    figures: { rowGap: 0, columnGap: 6 },
    figure: { flexGrow: 1 },
});
