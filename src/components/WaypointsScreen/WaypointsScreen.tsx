import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWaypointRevision } from '../../store/selectors';
import { exportWaypoints } from '../../store/thunks/gpx';
import { openSheet, showMap } from '../../store/uiSlice';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Page } from '../Page/Page';
import { SearchableList } from '../Page/SearchableList';
import { Spinner } from '../ProgressBar/Spinner';
import { WaypointRow } from './WaypointRow';

export function WaypointsScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const services = useServices();
    const listNewestFirst = useCallback(
        async () => (await services.waypoints.listWaypoints()).reverse(),
        [services],
    );
    const waypoints = useAsyncValue(listNewestFirst, useAppSelector(selectWaypointRevision));
    const title = t('waypoints.title');
    const enterCoordinates = () => dispatch(openSheet({ type: 'coordinates' }));

    if (!waypoints)
        return (
            <Page title={title}>
                <Spinner />
            </Page>
        );
    if (waypoints.length === 0) {
        return (
            <Page title={title}>
                <EmptyState title={t('waypoints.emptyTitle')} body={t('waypoints.emptyBody')}>
                    <Button
                        icon="map-outline"
                        label={t('waypoints.openMap')}
                        onPress={() => dispatch(showMap())}
                    />
                    <Button
                        variant="tonal"
                        icon="map-marker-plus-outline"
                        label={t('coordinates.title')}
                        onPress={enterCoordinates}
                    />
                </EmptyState>
            </Page>
        );
    }
    return (
        <SearchableList
            title={title}
            searchLabel={t('waypoints.search')}
            items={waypoints}
            renderItem={(waypoint) => <WaypointRow waypoint={waypoint} />}
            actions={
                <>
                    <Button
                        grow
                        icon="map-marker-plus-outline"
                        label={t('waypoints.add')}
                        onPress={enterCoordinates}
                    />
                    <Button
                        grow
                        variant="card"
                        icon="export-variant"
                        label={t('waypoints.exportAll')}
                        onPress={() => dispatch(exportWaypoints(waypoints))}
                    />
                </>
            }
        />
    );
}
