import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/useColors';
import { styles } from './style';

/** Keeps the status bar legible over a map, whose brightness does not follow the theme. */
export function StatusBarScrim() {
    const { top } = useSafeAreaInsets();
    const { background } = useColors();
    return <View style={[styles.statusBarScrim, { height: top, backgroundColor: background }]} />;
}
