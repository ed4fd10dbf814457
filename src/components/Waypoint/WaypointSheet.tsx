import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { useWaypoint } from '../../hooks/useWaypoint';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { getLookupErrorKey, type LookupErrorKey } from '../../store/thunks/errors';
import { exportWaypoints } from '../../store/thunks/gpx';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconText } from '../Icon/IconText';
import { Column, Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { WaypointOverview } from './WaypointOverview';

type LookupStatusKey = 'common.loading' | 'waypoint.noElevation' | LookupErrorKey;

function ElevationLookup({ waypointId }: { waypointId: string }) {
    const { t } = useTranslation();
    const { waypoints } = useServices();
    const isOnline = useAppSelector(selectIsOnline);
    const [statusKey, setStatusKey] = useState<LookupStatusKey>('common.loading');
    useEffect(() => {
        waypoints.fillMissingElevations([waypointId]).then(
            () => setStatusKey('waypoint.noElevation'),
            (error: unknown) => setStatusKey(getLookupErrorKey(error)),
        );
    }, [waypoints, waypointId, isOnline]);
    return <IconText icon="terrain" text={`${t('figure.elevation')}: ${t(statusKey)}`} />;
}

export function WaypointSheet({ waypointId }: { waypointId: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { waypoints } = useServices();
    const openScreen = useSheetNavigation();
    const confirmDeletion = useDeleteConfirmation();
    const waypoint = useWaypoint(waypointId);
    if (!waypoint) return null;

    const target = waypoints.toGuidanceTarget(waypoint);
    return (
        <Sheet
            title={target.name}
            header={<WaypointOverview waypoint={waypoint} titleVariant="heading" />}
        >
            {waypoint.eleM === null && <ElevationLookup waypointId={waypointId} />}
            <Column gap="sm">
                <Row wrap>
                    <Button
                        grow
                        icon="navigation-variant"
                        label={t('waypoint.navigate')}
                        onPress={() =>
                            dispatch(requestLocationIntent({ type: 'navigate', target }))
                        }
                    />
                    <Button
                        grow
                        variant="tonal"
                        icon="weather-partly-cloudy"
                        label={t('weather.title')}
                        onPress={() => openScreen('Weather', { waypointId })}
                    />
                </Row>
                <Row wrap>
                    <Button
                        grow
                        compact
                        variant="tonal"
                        icon="pencil-outline"
                        label={t('waypoint.edit')}
                        onPress={() => dispatch(openSheet({ type: 'editWaypoint', waypointId }))}
                    />
                    <Button
                        grow
                        compact
                        variant="tonal"
                        icon="export-variant"
                        label={t('common.export')}
                        onPress={() => dispatch(exportWaypoints([waypoint]))}
                    />
                    <Button
                        grow
                        compact
                        variant="tonalDanger"
                        icon="trash-can-outline"
                        label={t('common.delete')}
                        onPress={() =>
                            confirmDeletion(target.name, () => waypoints.deleteWaypoint(waypointId))
                        }
                    />
                </Row>
            </Column>
            {waypoint.note !== '' && <AppText selectable>{waypoint.note}</AppText>}
        </Sheet>
    );
}
