import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { useTrack } from '../../hooks/useTrack';
import type { Track } from '../../model/track';
import { Button } from '../Button/Button';
import { Column, Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { TrackActionRow } from './TrackActionRow';
import { TrackAppearance } from './TrackAppearance';
import { TrackOverview } from './TrackOverview';
import { useTrackActions } from './useTrackActions';

export function TrackSheet({ trackId }: { trackId: string }) {
    const track = useTrack(trackId);
    return track && <LoadedTrackSheet track={track} />;
}

function LoadedTrackSheet({ track }: { track: Track }) {
    const { t } = useTranslation();
    const openScreen = useSheetNavigation();
    const actions = useTrackActions(track);
    return (
        <Sheet title={track.name} header={<TrackOverview track={track} />}>
            <Column gap="sm">
                <Row wrap>
                    <Button
                        grow
                        icon="navigation-variant"
                        label={t('tracks.follow')}
                        onPress={actions.followTrack}
                    />
                    <Button
                        grow
                        variant="tonal"
                        icon="chart-areaspline"
                        label={t('common.open')}
                        onPress={() => openScreen('TrackDetail', { trackId: track.id })}
                    />
                </Row>
                <TrackActionRow
                    track={track}
                    variant="tonal"
                    firstAction={{
                        icon: 'pencil-outline',
                        label: t('tracks.rename'),
                        onPress: actions.renameTrack,
                    }}
                />
            </Column>
            <TrackAppearance track={track} />
        </Sheet>
    );
}
