import { useTranslation } from 'react-i18next';
import { useTrack } from '../../hooks/useTrack';
import { useServices } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import { closeSheet } from '../../store/uiSlice';
import { NameSheet } from '../Form/NameSheet';

export function RenameTrackSheet({ trackId }: { trackId: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { tracks } = useServices();
    const track = useTrack(trackId);

    const renameTrack = async (name: string) => {
        await tracks.updateTrack(trackId, { name });
        dispatch(closeSheet());
    };
    return (
        track && (
            <NameSheet title={t('tracks.rename')} initialName={track.name} onSubmit={renameTrack} />
        )
    );
}
