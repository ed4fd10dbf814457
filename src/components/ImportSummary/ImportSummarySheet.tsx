import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { useFormatter } from '../../providers/runtime';
import { type ImportSummary, MAX_GPX_BYTES } from '../../services/gpx/ImportService';
import { useAppDispatch } from '../../store/hooks';
import { closeSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Column, Divider, Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { ImportCountList } from './ImportCountList';

export function ImportSummarySheet({ summary }: { summary: ImportSummary }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const openScreen = useSheetNavigation();
    const limit = useFormatter().formatBytes(MAX_GPX_BYTES).text;
    const { failures, trackIds } = summary;
    const hasSingleTrack = trackIds.length === 1;
    const outcome = summary.wasCancelled
        ? 'cancelled'
        : summary.tracks + summary.waypoints > 0
          ? 'added'
          : 'nothingAdded';

    return (
        <Sheet title={t(`import.outcome.${outcome}`)}>
            <ImportCountList counts={summary} />
            {failures.length > 0 && (
                <>
                    <Divider />
                    <AppText variant="label" color="danger">
                        {t('import.failedFiles', { count: failures.length })}
                    </AppText>
                </>
            )}
            {failures.map((failure, index) => (
                <Row key={index} gap="md">
                    <Icon name="file-alert-outline" color="danger" />
                    <Column fill>
                        <AppText variant="smallLabel">{failure.fileName}</AppText>
                        <AppText variant="small" color="secondaryText">
                            {t(`import.failure.${failure.reason}`, { ...failure, limit })}
                        </AppText>
                    </Column>
                </Row>
            ))}
            {hasSingleTrack && (
                <Button
                    label={t('import.openTrack')}
                    onPress={() => openScreen('TrackDetail', { trackId: trackIds[0] })}
                />
            )}
            <Button
                variant={hasSingleTrack ? 'plain' : 'primary'}
                label={t('common.done')}
                onPress={() => dispatch(closeSheet())}
            />
        </Sheet>
    );
}
