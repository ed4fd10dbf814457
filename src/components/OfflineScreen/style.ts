import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
    card: { padding: SPACING.md },
    preview: { width: 56, height: 56, overflow: 'hidden', borderRadius: RADIUS.button },
});
