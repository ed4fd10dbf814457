import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/runtime';
import type { RestoreSummary } from '../../services/backup/RestoreService';
import { estimateRegionBytes } from '../../services/regions/regionDefinitions';
import { useAppDispatch } from '../../store/hooks';
import { finishRestore } from '../../store/thunks/backup';
import { Button } from '../Button/Button';
import { ImportCountList } from '../ImportSummary/ImportCountList';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';

export function RestoreSummarySheet({ summary }: { summary: RestoreSummary }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { addedRegions } = summary;
    const hasRegions = addedRegions.length > 0;
    const size = useFormatter().formatBytes(
        addedRegions.reduce((sum, region) => sum + estimateRegionBytes(region), 0),
    ).text;
    const finishWithoutDownload = () => dispatch(finishRestore([]));

    return (
        <Sheet title={t('backup.restored')} onClose={finishWithoutDownload}>
            <ImportCountList counts={summary} />
            {hasRegions && (
                <>
                    <Notice
                        tone="inset"
                        icon="download-box-outline"
                        message={t('backup.regionsPending', { size })}
                    />
                    <Button
                        icon="download"
                        label={t('regions.download')}
                        onPress={() => dispatch(finishRestore(addedRegions))}
                    />
                </>
            )}
            <Button
                variant={hasRegions ? 'plain' : 'primary'}
                label={t(hasRegions ? 'common.notNow' : 'common.done')}
                onPress={finishWithoutDownload}
            />
        </Sheet>
    );
}
