import { useTranslation } from 'react-i18next';
import type { Track } from '../../model/track';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { RecordTitle } from '../AppText/RecordTitle';
import { IconButton } from '../Button/IconButton';
import { ClimbFigures } from '../FigureGrid/ClimbFigures';
import { FigureGrid } from '../FigureGrid/FigureGrid';
import { Card, Column, Divider, Row } from '../Layout/Layout';
import { formatTrackDuration } from '../TrackActions/formatTrackDuration';

export function TrackFiguresCard({ track, onRename }: { track: Track; onRename(): void }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { movingS, maxEleM } = track;
    return (
        <Card>
            <Row>
                <Column fill>
                    <AppText variant="caption" color="secondaryText">
                        {`${t(`tracks.kind.${track.kind}`)} · ${formatter.formatDate(track.createdAt, 'full')}`}
                    </AppText>
                    <RecordTitle name={track.name} />
                </Column>
                <IconButton icon="pencil-outline" label={t('tracks.rename')} onPress={onRename} />
            </Row>
            <ClimbFigures statistics={track} />
            <Divider />
            <FigureGrid
                figures={[
                    {
                        label: t('figure.duration'),
                        quantity: formatTrackDuration(formatter, track),
                    },
                    {
                        label: t('figure.moving'),
                        quantity: movingS === null ? null : formatter.formatDuration(movingS),
                    },
                    {
                        label: t('figure.highest'),
                        quantity: maxEleM === null ? null : formatter.formatLength(maxEleM),
                    },
                ]}
            />
        </Card>
    );
}
