import { View } from 'react-native';
import { Icon, type IconName } from '../Icon/Icon';
import { ListRowContent } from '../ListRow/ListRow';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface Props {
    icon: IconName;
    title: string;
    subtitle?: string;
    value: boolean;
    onChange(value: boolean): void;
}

/** The whole row is the target, and a check mark shows the state without relying on colour. */
export function SwitchField({ value, onChange, ...content }: Props) {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            aria-label={content.title}
            onPress={() => onChange(!value)}
        >
            <ListRowContent {...content}>
                <View style={[styles.switchTrack, value && styles.switchTrackOn]}>
                    <View style={styles.switchThumb}>
                        {value && <Icon name="check" size={16} color="success" />}
                    </View>
                </View>
            </ListRowContent>
        </Touchable>
    );
}
