import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { CACHE_MB_RANGE } from '../../model/settings';
import { useConfirmation } from '../../providers/confirmation';
import { useFormatter, useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { clearTileCache, updateSettings } from '../../store/thunks/settings';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { SliderField } from '../Form/SliderField';
import { TextField } from '../Form/TextField';
import { Divider } from '../Layout/Layout';
import { LinkRow } from '../ListRow/ListRow';
import { Section } from '../Page/Section';

const OUTDOORS_KEY_URL = 'https://www.thunderforest.com/pricing/';

export function MapSettings() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const requestConfirmation = useConfirmation();
    const { tileStore } = useServices();
    const settings = useAppSelector(selectSettings);
    const [changeCount, setChangeCount] = useState(0);
    const usage = useAsyncValue(
        useCallback(() => tileStore.getUsage(), [tileStore]),
        `${useIsFocused()} ${changeCount}`,
    );
    const reloadUsage = () => setChangeCount((count) => count + 1);

    const confirmClearCache = async () => {
        const request = {
            title: t('settings.clearCache'),
            body: t('settings.clearCacheBody'),
            confirmLabel: t('common.clear'),
        };
        if (await requestConfirmation(request)) await dispatch(clearTileCache()).then(reloadUsage);
    };
    return (
        <Section title={t('settings.maps')}>
            <TextField
                isCode
                label={t('settings.outdoorsKey')}
                value={settings.outdoorsKey}
                onChangeText={(key) => dispatch(updateSettings({ outdoorsKey: key.trim() }))}
            />
            <LinkRow icon="key-outline" title={t('settings.getKey')} url={OUTDOORS_KEY_URL} />
            <Divider />
            <SliderField
                label={t('settings.cacheSize')}
                value={settings.cacheMB}
                range={CACHE_MB_RANGE}
                step={2}
                formatValue={(cacheMB) =>
                    formatter.formatQuantity(cacheMB, { key: 'mb', size: 1 }).text
                }
                onCommit={(cacheMB) => dispatch(updateSettings({ cacheMB })).then(reloadUsage)}
            />
            {usage && (
                <AppText variant="small" color="secondaryText">
                    {t('settings.cacheUsage', {
                        cache: formatter.formatBytes(usage.cacheBytes).text,
                        regions: formatter.formatBytes(usage.regionBytes).text,
                    })}
                </AppText>
            )}
            <Button
                variant="tonal"
                icon="broom"
                label={t('settings.clearCache')}
                onPress={confirmClearCache}
            />
        </Section>
    );
}
