import { Button as ElementsButton } from '@rneui/themed';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { DISABLED_STYLE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { styles } from './style';

interface Props {
    label: string;
    /** Further presses are ignored while a returned promise is pending. */
    onPress(): unknown;
    icon?: IconName;
    variant?: ButtonVariant;
    compact?: boolean;
    /** Shares the width of a row; in a wrapping row it moves down instead of being clipped. */
    grow?: boolean;
    disabled?: boolean;
    loading?: boolean;
}

export function Button({
    label,
    onPress,
    icon,
    variant = 'primary',
    compact,
    grow,
    disabled,
    loading,
}: Props) {
    const colors = useColors();
    const handlePress = useGuardedPress(onPress);
    // Without their icons, a row of compact buttons still fits a narrow screen.
    const showsIcon = !useIsNarrowScreen() || !compact;
    const { background, foreground } = BUTTON_VARIANTS[variant];
    const backgroundStyle = { backgroundColor: background ? colors[background] : 'transparent' };
    return (
        <ElementsButton
            aria-label={label}
            onPress={handlePress}
            disabled={disabled}
            loading={loading}
            loadingProps={{ color: colors[foreground], 'aria-label': label }}
            radius={RADIUS.button}
            containerStyle={[styles.container, grow && styles.grow]}
            buttonStyle={[styles.button, compact && styles.compact, backgroundStyle]}
            disabledStyle={[backgroundStyle, DISABLED_STYLE]}
            // Android derives the ripple colour from the title colour.
            titleStyle={{ color: colors[foreground] }}
        >
            {icon && showsIcon && <Icon name={icon} size={20} color={foreground} />}
            <AppText variant={compact ? 'smallLabel' : 'label'} color={foreground} centered>
                {label}
            </AppText>
        </ElementsButton>
    );
}
