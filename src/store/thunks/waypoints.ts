import type { LatLon } from '../../geo/sphere';
import type { WaypointChanges } from '../../services/waypoints/WaypointService';
import { createThunk } from '../createThunk';
import { serviceStateChanged } from '../serviceSlice';
import { openSheet, setPin, showToast } from '../uiSlice';
import { getLookupErrorKey } from './errors';

export const loadWaypoints = createThunk(async ({ dispatch, services }) => {
    dispatch(serviceStateChanged({ waypoints: await services.waypoints.listWaypoints() }));
});

export const moveWaypoint = createThunk(
    async ({ dispatch, services }, waypointId: string, position: LatLon) => {
        await services.waypoints.updateWaypoint(waypointId, position);
        await dispatch(loadWaypoints());
        services.waypoints.fillMissingElevations([waypointId]).catch((error: unknown) => {
            const { t } = services.localizer;
            dispatch(
                showToast({ message: `${t('figure.elevation')}: ${t(getLookupErrorKey(error))}` }),
            );
        });
    },
);

/** Ends on the waypoint's sheet, which looks up a missing height. */
export const saveWaypoint = createThunk(
    async (
        { dispatch, services },
        existingId: string | null,
        fields: WaypointChanges & LatLon & { name: string },
    ) => {
        if (existingId) await services.waypoints.updateWaypoint(existingId, fields);
        const waypointId = existingId ?? (await services.waypoints.createWaypoint(fields)).id;
        await dispatch(loadWaypoints());
        dispatch(setPin(null));
        dispatch(openSheet({ type: 'waypoint', waypointId }));
    },
);
