import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_SIZE } from '../../theme/metrics';

export const styles = StyleSheet.create({
    row: { minHeight: TOUCH_SIZE, paddingVertical: SPACING.xs },
    recordCard: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
    recordContent: { flex: 1, padding: SPACING.md, paddingEnd: 0 },
});
