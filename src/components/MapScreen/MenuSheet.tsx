import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { pickAndImportFiles } from '../../store/thunks/gpx';
import { ReturnRow } from '../GuidanceStrip/ReturnButtons';
import { Column, Divider } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { SupportLinks } from '../SettingsScreen/SupportLinks';
import { Sheet } from '../Sheet/Sheet';

export function MenuSheet() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();

    return (
        <Sheet title={t('map.menu')}>
            <ReturnRow />
            <Divider />
            <Column>
                <ListRow
                    icon="file-import-outline"
                    title={t('import.title')}
                    onPress={() => dispatch(pickAndImportFiles())}
                />
                <SupportLinks />
            </Column>
        </Sheet>
    );
}
