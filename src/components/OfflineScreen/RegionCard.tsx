import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import type { OfflineRegion } from '../../model/region';
import { useFormatter, useRunAction } from '../../providers/runtime';
import { estimateFinalBytes } from '../../services/regions/regionDefinitions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settings';
import { showMap } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { StylePreview } from '../LayersSheet/StylePreview';
import { Card, Column, Row } from '../Layout/Layout';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { StatusPill } from '../StatusPill/StatusPill';
import { styles } from './style';

const STATE_PILLS = {
    queued: { tone: 'neutral', icon: 'clock-outline' },
    offline: { tone: 'caution', icon: 'wifi-off' },
    downloading: { tone: 'neutral', icon: 'download' },
    paused: { tone: 'neutral', icon: 'pause' },
    complete: { tone: 'success', icon: 'check' },
    failed: { tone: 'alarm', icon: 'alert-outline' },
} as const;

export function RegionCard({ region }: { region: OfflineRegion }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const confirmDeletion = useDeleteConfirmation();
    const isOnline = useAppSelector(selectIsOnline);
    const state = region.state === 'queued' && !isOnline ? 'offline' : region.state;
    const size = formatter.formatBytes(estimateFinalBytes(region)).text;
    const percent = formatter.formatPercent(Math.floor(region.progress * 100)).text;

    return (
        <Card role="group" aria-label={region.name} style={styles.card}>
            <Row gap="md">
                <View style={styles.preview}>
                    <StylePreview mapStyle={region.style} />
                </View>
                <Column fill>
                    <AppText variant="subheading" numberOfLines={2}>
                        {region.name}
                    </AppText>
                    <AppText variant="caption" color="secondaryText">
                        {`${t(`layers.style.${region.style}`)} · ${t('regions.zoomRange', { min: region.minZoom, max: region.maxZoom })}`}
                    </AppText>
                </Column>
            </Row>
            <Row wrap spread>
                <StatusPill {...STATE_PILLS[state]} text={t(`regions.state.${state}`)} />
                <AppText variant="small" color="secondaryText">
                    {state === 'complete' ? size : t('regions.progress', { percent, size })}
                </AppText>
            </Row>
            {state !== 'complete' && <ProgressBar label={region.name} fraction={region.progress} />}
            {region.failure && (
                <AppText variant="small" color="danger">
                    {t(`regions.failure.${region.failure}`)}
                </AppText>
            )}
            <Row>
                <RegionAction region={region} />
                <IconButton
                    variant="tonalDanger"
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    onPress={() =>
                        confirmDeletion(region.name, ({ regions }) =>
                            regions.deleteRegion(region.id),
                        )
                    }
                />
            </Row>
        </Card>
    );
}

function RegionAction({ region: { id, state, style, bbox } }: { region: OfflineRegion }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();

    if (state === 'complete') {
        const showRegion = () => {
            void dispatch(updateSettings({ mapStyle: style }));
            dispatch(showMap({ bounds: bbox }));
        };
        return (
            <Button
                grow
                compact
                variant="tonal"
                icon="map-search-outline"
                label={t('common.showOnMap')}
                onPress={showRegion}
            />
        );
    }
    if (state === 'queued' || state === 'downloading') {
        return (
            <Button
                grow
                compact
                variant="tonal"
                icon="pause"
                label={t('regions.pause')}
                onPress={() => runAction(({ regions }) => regions.pauseRegion(id))}
            />
        );
    }
    const hasFailed = state === 'failed';
    return (
        <Button
            grow
            compact
            icon={hasFailed ? 'refresh' : 'play'}
            label={t(hasFailed ? 'common.retry' : 'regions.resume')}
            onPress={() => runAction(({ regions }) => regions.resumeRegion(id))}
        />
    );
}
