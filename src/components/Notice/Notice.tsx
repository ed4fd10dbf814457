import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { styles } from './style';

const TONES = {
    info: { background: 'card', foreground: 'text', button: 'tonal', dismiss: 'plain' },
    inset: { background: 'background', foreground: 'text', button: 'card', dismiss: 'plain' },
    caution: { background: 'caution', foreground: 'black', button: 'map', dismiss: 'plainBlack' },
    alarm: { background: 'alarm', foreground: 'white', button: 'onAlarm', dismiss: 'plainWhite' },
} as const;

export interface NoticeProps {
    tone: keyof typeof TONES;
    icon: IconName;
    message: string;
    action?: { label: string; onPress(): void };
    onDismiss?(): void;
    floating?: boolean;
}

export function Notice({ tone, icon, message, action, onDismiss, floating }: NoticeProps) {
    const { t } = useTranslation();
    const colors = useColors();
    const { background, foreground, button, dismiss } = TONES[tone];
    useAnnouncement(tone === 'caution' || tone === 'alarm' ? message : null);
    return (
        <Row
            role="alert"
            style={[
                styles.notice,
                { backgroundColor: colors[background] },
                floating && styles.floating,
            ]}
        >
            <Column fill gap="sm" style={[styles.content, onDismiss && styles.dismissibleContent]}>
                <Row>
                    <Icon name={icon} size={20} color={foreground} />
                    <AppText fill variant="small" color={foreground}>
                        {message}
                    </AppText>
                </Row>
                {action && <Button compact variant={button} {...action} />}
            </Column>
            {onDismiss && (
                <IconButton
                    variant={dismiss}
                    icon="close"
                    label={t('common.dismiss')}
                    onPress={onDismiss}
                />
            )}
        </Row>
    );
}
