import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { DISABLED_STYLE, PRESSED_STYLE } from '../../theme/metrics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
    /** Further presses are ignored while a returned promise is pending. */
    onPress(): unknown;
    style?: StyleProp<ViewStyle>;
}

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({ style, onPress, ...props }: Props) {
    const handlePress = useGuardedPress(onPress);
    return (
        <Pressable
            role="button"
            {...props}
            onPress={handlePress}
            style={({ pressed }) => [
                style,
                pressed && PRESSED_STYLE,
                props.disabled && DISABLED_STYLE,
            ]}
        />
    );
}
