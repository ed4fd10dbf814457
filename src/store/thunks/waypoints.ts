import { isSamePosition, type LatLon } from '../../geo/sphere';
import type { WaypointChanges } from '../../services/waypoints/WaypointService';
import { createThunk } from '../createThunk';
import { openSheet, setPin, showToast } from '../uiSlice';
import { getLookupErrorKey } from './errors';

export const moveWaypoint = createThunk(
    async ({ dispatch, services }, waypointId: string, position: LatLon) => {
        await services.waypoints.updateWaypoint(waypointId, position);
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
        { dispatch, getState, services },
        existingId: string | null,
        fields: WaypointChanges & LatLon & { name: string },
    ) => {
        if (existingId) await services.waypoints.updateWaypoint(existingId, fields);
        const waypointId = existingId ?? (await services.waypoints.createWaypoint(fields)).id;
        const { pin } = getState().ui;
        if (pin && isSamePosition(pin, fields)) dispatch(setPin(null));
        dispatch(openSheet({ type: 'waypoint', waypointId }));
    },
);
