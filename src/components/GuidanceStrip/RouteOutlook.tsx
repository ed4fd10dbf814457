import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGuidanceRouteIndex } from '../../hooks/useGuidanceRouteIndex';
import { useWaypointsInBounds } from '../../hooks/useWaypointsInBounds';
import { getWaypointTitle } from '../../i18n/getWaypointTitle';
import { useFormatter } from '../../providers/runtime';
import { getDaylightOutlook } from '../../services/guidance/daylight';
import type { RouteGuidanceStatus } from '../../services/guidance/guidanceStatus';
import {
    findNextWaypoint,
    getWaypointSearchBounds,
    listRouteWaypoints,
} from '../../services/guidance/routeWaypoints';
import { ElevationChart } from '../Chart/ElevationChart';
import { IconText } from '../Icon/IconText';
import { Row } from '../Layout/Layout';
import { useStyles } from './style';

/** The current position on the elevation profile, the next waypoint and the sunset. */
export function RouteOutlook({
    guidance: { reversed, progressM, nearestPoint },
    showsChart,
}: {
    guidance: RouteGuidanceStatus;
    showsChart: boolean;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatter = useFormatter();
    const nowMs = useCurrentTime(60_000);
    const index = useGuidanceRouteIndex();
    const { waypoints } = useWaypointsInBounds(
        useMemo(() => index && getWaypointSearchBounds(index), [index]),
    );
    const profile = useMemo(
        () => showsChart && index?.route.getProfile(reversed),
        [showsChart, index, reversed],
    );
    const routeWaypoints = useMemo(
        () => (index ? listRouteWaypoints(index, waypoints, reversed) : []),
        [index, waypoints, reversed],
    );
    const next = findNextWaypoint(routeWaypoints, progressM);
    const sunsetMs = nearestPoint && getDaylightOutlook(nearestPoint, nowMs, nowMs).sunsetMs;

    return (
        <>
            {profile && (
                <ElevationChart profile={profile} height={48} markerDistanceM={progressM} />
            )}
            <Row wrap spread style={styles.summary}>
                {next && (
                    <IconText
                        icon="map-marker"
                        text={t('guidance.nextWaypoint', {
                            name: getWaypointTitle(next.waypoint, t),
                            distance: formatter.formatDistance(next.progressM - progressM).text,
                        })}
                    />
                )}
                {sunsetMs !== null && (
                    <IconText
                        icon="weather-sunset-down"
                        text={`${t('weather.sunset')} ${formatter.formatTime(sunsetMs)}`}
                    />
                )}
            </Row>
        </>
    );
}
