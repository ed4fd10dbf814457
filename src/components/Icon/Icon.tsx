import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsRightToLeft } from '../../providers/runtime';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { styles } from './style';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

const DIRECTIONAL_ICONS: IconName[] = [
    'arrow-left',
    'chevron-right',
    'keyboard-return',
    'undo',
    'open-in-new',
];

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export function Icon({ name, size = 24, color = 'primary' }: Props) {
    const colors = useColors();
    const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(name);
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color]}
            style={isMirrored && styles.mirrored}
        />
    );
}
