import type { ReactNode } from 'react';
import { useRunAction } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface Content {
    icon?: IconName;
    title: string;
    subtitle?: string;
}

export function ListRowContent({
    icon,
    title,
    subtitle,
    children,
}: Content & { children?: ReactNode }) {
    return (
        <Row gap="md" style={styles.row}>
            {icon && <Icon name={icon} color="success" />}
            <Column fill>
                <AppText>{title}</AppText>
                {subtitle !== undefined && (
                    <AppText variant="caption" color="secondaryText">
                        {subtitle}
                    </AppText>
                )}
            </Column>
            {children}
        </Row>
    );
}

interface Props extends Content {
    trailingIcon?: IconName;
    onPress(): unknown;
}

export function ListRow({ onPress, trailingIcon = 'chevron-right', ...content }: Props) {
    return (
        <Touchable onPress={onPress}>
            <ListRowContent {...content}>
                <Icon name={trailingIcon} size={20} color="secondaryText" />
            </ListRowContent>
        </Touchable>
    );
}

export function LinkRow({ url, ...content }: Content & { url: string }) {
    const runAction = useRunAction();
    return (
        <ListRow
            {...content}
            trailingIcon="open-in-new"
            onPress={() => runAction(({ links }) => links.openUrl(url))}
        />
    );
}
