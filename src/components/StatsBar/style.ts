import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
    problem: { marginVertical: SPACING.xs },
    figures: { rowGap: 0, columnGap: 6 },
    figure: { flexGrow: 1 },
});
