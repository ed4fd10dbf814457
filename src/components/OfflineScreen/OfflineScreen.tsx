import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useScreenLock } from '../../hooks/useScreenLock';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Notice } from '../Notice/Notice';
import { Page } from '../Page/Page';
import { RegionCard } from './RegionCard';

export function OfflineScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const regions = useFocusedSelector((state) => state.service.regions);
    const isDownloading = regions.some(({ state }) => state === 'downloading');
    useScreenLock('downloads', useIsScreenActive() && isDownloading);

    const addButton = (
        <Button
            icon="download"
            label={t('regions.add')}
            onPress={() => navigation.navigate('RegionEditor')}
        />
    );
    return (
        <Page title={t('regions.title')}>
            {regions.length === 0 ? (
                <EmptyState title={t('regions.emptyTitle')} body={t('regions.emptyBody')}>
                    {addButton}
                </EmptyState>
            ) : (
                addButton
            )}
            {regions.map((region) => <RegionCard key={region.id} region={region} />).reverse()}
            {isDownloading && (
                <Notice
                    tone="info"
                    icon="lightbulb-on-outline"
                    message={t('regions.screenStaysOn')}
                />
            )}
        </Page>
    );
}
