import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { styles } from './style';

interface Props {
    /** The accessible name. */
    label: string;
    icon: IconName;
    onPress(): unknown;
    variant?: ButtonVariant;
    /** Casts a shadow, for use over the map. */
    floating?: boolean;
    rotationDeg?: number;
    disabled?: boolean;
}

export function IconButton({
    label,
    icon,
    onPress,
    variant = 'plain',
    floating,
    rotationDeg = 0,
    disabled,
}: Props) {
    const colors = useColors();
    const { background, foreground } = BUTTON_VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            style={[
                styles.iconButton,
                background && { backgroundColor: colors[background] },
                floating && styles.floating,
            ]}
        >
            <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
                <Icon name={icon} color={foreground} />
            </View>
        </Touchable>
    );
}

export function MapButton(props: Props) {
    return <IconButton variant="map" floating {...props} />;
}
