import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../model/track';
import { useAppDispatch } from '../../store/hooks';
import { openSheet } from '../../store/uiSlice';
import { IconButton } from '../Button/IconButton';
import { RecordCard } from '../ListRow/RecordCard';
import { TrackOverview } from '../TrackActions/TrackOverview';

export const TrackRow = memo(function TrackRow({ track }: { track: Track }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    return (
        <RecordCard
            onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
            accessory={
                <IconButton
                    icon="dots-vertical"
                    label={t('tracks.actions', { name: track.name })}
                    onPress={() => dispatch(openSheet({ type: 'track', trackId: track.id }))}
                />
            }
        >
            <TrackOverview track={track} />
        </RecordCard>
    );
});
