import type { ColorName } from '../../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';
import { Icon, type IconName } from './Icon';
import { styles } from './style';

interface Props {
    icon: IconName;
    text: string;
    variant?: TextVariant;
    color?: ColorName;
}

export function IconText({ icon, text, variant = 'small', color = 'secondaryText' }: Props) {
    return (
        <Row gap="xs" style={styles.iconText}>
            <Icon name={icon} size={TEXT_VARIANTS[variant].fontSize + 1} color={color} />
            <AppText variant={variant} color={color}>
                {text}
            </AppText>
        </Row>
    );
}
