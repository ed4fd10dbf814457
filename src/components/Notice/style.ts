import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    notice: { gap: 0, alignItems: 'flex-start', borderRadius: RADIUS.card },
    content: { alignSelf: 'center', padding: SPACING.md },
    dismissibleContent: { paddingEnd: 0 },
    floating: FLOATING_SHADOW,
});
