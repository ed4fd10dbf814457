import { useTranslation } from 'react-i18next';
import type { Track } from '../../model/track';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { useTrackActions } from './useTrackActions';

interface TrackActionRowProps {
    track: Track;
    variant: 'card' | 'tonal';
    /** Shown before Export and Delete. */
    firstAction: { icon: IconName; label: string; onPress(): void };
}

export function TrackActionRow({ track, variant, firstAction }: TrackActionRowProps) {
    const { t } = useTranslation();
    const { exportTrack, deleteTrack } = useTrackActions(track);
    return (
        <Row wrap>
            <Button grow compact variant={variant} {...firstAction} />
            <Button
                grow
                compact
                variant={variant}
                icon="export-variant"
                label={t('common.export')}
                onPress={exportTrack}
            />
            <Button
                grow
                compact
                variant={`${variant}Danger`}
                icon="trash-can-outline"
                label={t('common.delete')}
                onPress={deleteTrack}
            />
        </Row>
    );
}
