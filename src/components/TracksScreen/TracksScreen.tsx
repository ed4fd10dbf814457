import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { Track } from '../../model/track';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrackRevision } from '../../store/selectors';
import { pickAndImportFiles } from '../../store/thunks/gpx';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Page } from '../Page/Page';
import { SearchableList } from '../Page/SearchableList';
import { Spinner } from '../ProgressBar/Spinner';
import { TrackRow } from './TrackRow';

function sortNewestFirst(tracks: Track[]): Track[] {
    // ISO timestamps in UTC sort as text.
    return tracks
        .reverse()
        .sort(
            (first, second) =>
                Number(first.createdAt < second.createdAt) -
                Number(first.createdAt > second.createdAt),
        );
}

export function TracksScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const services = useServices();
    const revision = useAppSelector(selectTrackRevision);
    const tracks = useAsyncValue(
        useCallback(() => services.tracks.listTracks().then(sortNewestFirst), [services]),
        revision,
    );
    const title = t('tabs.tracks');
    if (!tracks)
        return (
            <Page title={title}>
                <Spinner />
            </Page>
        );

    const isEmpty = tracks.length === 0;
    const actions = (
        <>
            <Button
                grow
                icon="record-circle-outline"
                label={t('recording.record')}
                onPress={() => dispatch(requestLocationIntent({ type: 'record' }))}
            />
            <Button
                grow
                variant={isEmpty ? 'tonal' : 'card'}
                icon="file-import-outline"
                label={t('import.title')}
                onPress={() => dispatch(pickAndImportFiles())}
            />
        </>
    );
    return isEmpty ? (
        <Page title={title}>
            <EmptyState title={t('tracks.emptyTitle')} body={t('tracks.emptyBody')}>
                {actions}
            </EmptyState>
        </Page>
    ) : (
        <SearchableList
            title={title}
            searchLabel={t('tracks.search')}
            actions={actions}
            items={tracks}
            renderItem={(track) => <TrackRow track={track} />}
        />
    );
}
