import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon } from '../Icon/Icon';

/** `angleDeg` is clockwise from the top of the screen. */
export function DirectionArrow({ angleDeg, color }: { angleDeg: number; color: ColorName }) {
    return (
        <View style={{ transform: [{ rotate: `${angleDeg}deg` }] }}>
            <Icon name="navigation" size={40} color={color} />
        </View>
    );
}
