import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { Column } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';

export function SupportLinks() {
    const { t } = useTranslation();
    const openScreen = useSheetNavigation();
    return (
        <Column>
            <ListRow
                icon="archive-outline"
                title={t('backup.title')}
                onPress={() => openScreen('Backup')}
            />
            <ListRow
                icon="book-open-outline"
                title={t('guide.title')}
                onPress={() => openScreen('Guide')}
            />
            <ListRow
                icon="information-outline"
                title={t('about.title')}
                onPress={() => openScreen('About')}
            />
        </Column>
    );
}
