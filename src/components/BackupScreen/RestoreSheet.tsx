import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../providers/confirmation';
import { useFormatter } from '../../providers/runtime';
import type { BackupArchive } from '../../services/backup/BackupArchive';
import type { RestoreMode } from '../../services/backup/RestoreService';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restoreBackup } from '../../store/thunks/backup';
import { closeSheet } from '../../store/uiSlice';
import { Button } from '../Button/Button';
import { FigureGrid } from '../FigureGrid/FigureGrid';
import { Divider } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';

export function RestoreSheet({ archive }: { archive: BackupArchive }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const requestConfirmation = useConfirmation();
    // Before onboarding there is nothing to merge with or to lose, so no choice is offered.
    const isNewPhone = useAppSelector((state) => !state.service.isOnboarded);

    const startRestore = (mode: RestoreMode) => {
        dispatch(closeSheet());
        return dispatch(restoreBackup(archive, mode));
    };
    const confirmReplace = async () => {
        const request = {
            title: t('backup.replaceTitle'),
            body: t('backup.replaceBody'),
            confirmLabel: t('backup.replace'),
        };
        if (await requestConfirmation(request)) await startRestore('replace');
    };
    return (
        <Sheet
            title={t('backup.archiveTitle', { date: formatter.formatDate(archive.date, 'long') })}
        >
            <FigureGrid
                figures={[
                    {
                        label: t('tabs.tracks'),
                        quantity: formatter.formatNumber(archive.tracks.length),
                    },
                    {
                        label: t('waypoints.title'),
                        quantity: formatter.formatNumber(archive.waypoints.length),
                    },
                    {
                        label: t('regions.title'),
                        quantity: formatter.formatNumber(archive.regions.length),
                    },
                ]}
            />
            {isNewPhone ? (
                <Button label={t('backup.restoreTitle')} onPress={() => startRestore('replace')} />
            ) : (
                <>
                    <Divider />
                    <ListRow
                        icon="call-merge"
                        title={t('backup.merge')}
                        subtitle={t('backup.mergeHint')}
                        onPress={() => startRestore('merge')}
                    />
                    <ListRow
                        icon="swap-horizontal"
                        title={t('backup.replace')}
                        subtitle={t('backup.replaceHint')}
                        onPress={confirmReplace}
                    />
                </>
            )}
        </Sheet>
    );
}
