import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { exportWaypoints } from '../../store/thunks/files';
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
    const waypoints = useAppSelector((state) => state.service.waypoints);
    const newestFirst = useMemo(() => [...(waypoints ?? [])].reverse(), [waypoints]);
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
            items={newestFirst}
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
