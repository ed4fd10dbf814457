import { Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { createI18n } from '../../i18n/createI18n';
import type { DeviceLocale } from '../../ports/device';
import { getDefaultSettings } from '../../services/settings/SettingsService';
import { Cairn } from '../Artwork/Cairn';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface Props {
    deviceLocale: DeviceLocale;
    hasFailed: boolean;
    onRetry(): void;
}

/** Continues the native splash screen. It uses no service, since they may have failed to start. */
export function LaunchScreen({ deviceLocale, hasFailed, onRetry }: Props) {
    const t = hasFailed ? createI18n(getDefaultSettings(deviceLocale).language).t : null;
    return (
        <View style={styles.screen}>
            <Svg aria-hidden width={107} height={107} viewBox="0 0 100 100">
                <Cairn />
            </Svg>
            {t && (
                <>
                    <Text role="alert" style={styles.message}>
                        {t('error.launchFailed')}
                    </Text>
                    <Touchable onPress={onRetry} style={styles.button}>
                        <Text style={styles.buttonLabel}>{t('common.retry')}</Text>
                    </Touchable>
                </>
            )}
        </View>
    );
}
