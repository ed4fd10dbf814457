import { StyleSheet } from 'react-native';
import { FILL_PARENT } from '../../theme/metrics';

export const styles = StyleSheet.create({
    instrument: { flexGrow: 1, justifyContent: 'center' },
    dial: { width: '100%', aspectRatio: 1, overflow: 'hidden' },
    layer: FILL_PARENT,
});
