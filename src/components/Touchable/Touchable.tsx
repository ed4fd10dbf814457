import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_STYLE, PRESSED_STYLE } from '../../theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({ style, ...props }: Props) {
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [
                style,
                pressed && PRESSED_STYLE,
                props.disabled && DISABLED_STYLE,
            ]}
        />
    );
}
