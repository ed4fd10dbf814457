import { View } from 'react-native';
import { useStyles } from './style';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
    const styles = useStyles();
    const percent = Math.min(100, Math.round(fraction * 100));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
    );
}
