import { Text, type TextProps } from 'react-native';
import { useIsRightToLeft } from '../../providers/runtime';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { styles } from './style';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    centered?: boolean;
    /** Takes the remaining width of a row. */
    fill?: boolean;
}

export const MAX_FONT_SCALE = 1.6;

export function AppText({
    variant = 'body',
    color = 'text',
    centered,
    fill,
    style,
    ...textProps
}: Props) {
    const colors = useColors();
    const isRightToLeft = useIsRightToLeft();
    return (
        <Text
            role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}
            style={[
                styles[variant],
                isRightToLeft ? styles.rightToLeft : styles.leftToRight,
                { color: colors[color] },
                centered && styles.centered,
                fill && styles.fill,
                // iOS rounds the frame below a fixed line height and then minimizes the font size.
                textProps.adjustsFontSizeToFit && { lineHeight: undefined },
                style,
            ]}
        />
    );
}
