import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createOutlineLocator } from '../../geo/outline';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useTrack } from '../../hooks/useTrack';
import type { Track, TrackShape } from '../../model/track';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import { showTrackOnMap } from '../../store/thunks/tracks';
import { Button } from '../Button/Button';
import { Card } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { createTrackOverlay } from '../Map/layers/trackOverlays';
import { HeroPage } from '../Page/HeroPage';
import { TrackActionRow } from '../TrackActions/TrackActionRow';
import { TrackAppearance } from '../TrackActions/TrackAppearance';
import { useTrackActions } from '../TrackActions/useTrackActions';
import { ElevationCard } from './ElevationCard';
import { TrackFiguresCard } from './TrackFiguresCard';

export function TrackDetailScreen({ route, navigation }: StackScreenProps<'TrackDetail'>) {
    const { trackId } = route.params;
    const { tracks } = useServices();
    const track = useTrack(trackId);
    const shape = useAsyncValue(useCallback(() => tracks.getShape(trackId), [tracks, trackId]));

    useEffect(() => {
        if (track === null) navigation.goBack();
    }, [navigation, track]);

    return track && shape && <TrackDetail track={track} shape={shape} />;
}

function TrackDetail({ track, shape: { outline, profile } }: { track: Track; shape: TrackShape }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const actions = useTrackActions(track);
    const [scrubbedM, setScrubbedM] = useState<number | null>(null);
    const locateFraction = useMemo(() => createOutlineLocator(outline), [outline]);
    const trackOverlay = useMemo(
        () => createTrackOverlay([{ colour: track.colour, outline }]),
        [track.colour, outline],
    );

    return (
        <HeroPage
            bounds={track.bounds}
            trackOverlay={trackOverlay}
            markedPosition={scrubbedM === null ? null : locateFraction(scrubbedM / track.distanceM)}
        >
            <TrackFiguresCard track={track} onRename={actions.renameTrack} />
            <ElevationCard profile={profile} scrubbedM={scrubbedM} onScrub={setScrubbedM} />
            <Button
                icon="navigation-variant"
                label={t('tracks.follow')}
                onPress={actions.followTrack}
            />
            <TrackActionRow
                track={track}
                variant="card"
                firstAction={{
                    icon: 'swap-vertical',
                    label: t('guidance.reverse'),
                    onPress: actions.reverseTrack,
                }}
            />
            <Card gap="xs">
                <ListRow
                    icon="map-search-outline"
                    title={t('tracks.openOnMap')}
                    onPress={() => dispatch(showTrackOnMap(track))}
                />
                <ListRow
                    icon="download-box-outline"
                    title={t('tracks.downloadMap')}
                    onPress={() =>
                        navigation.navigate('RegionEditor', {
                            bounds: track.bounds,
                            name: track.name,
                        })
                    }
                />
                <TrackAppearance track={track} />
            </Card>
        </HeroPage>
    );
}
