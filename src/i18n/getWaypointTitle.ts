import type { TFunction } from 'i18next';
import type { Waypoint } from '../model/waypoint';

/** An imported waypoint can have an empty name. */
export function getWaypointTitle({ name }: Waypoint, t: TFunction): string {
    return name || t('waypoints.unnamed');
}
