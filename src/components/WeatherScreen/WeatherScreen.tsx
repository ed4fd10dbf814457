import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getBounds } from '../../geo/bounds';
import { offsetPosition } from '../../geo/sphere';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWaypoint } from '../../hooks/useWaypoint';
import { getWaypointTitle } from '../../i18n/getWaypointTitle';
import type { Waypoint } from '../../model/waypoint';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../providers/runtime';
import { getConditionsAt, groupHoursByDay } from '../../services/weather/forecastDays';
import { OPEN_METEO_URL } from '../AboutScreen/dataCredits';
import { AppText } from '../AppText/AppText';
import { CreditLink } from '../AppText/CreditLink';
import { RecordTitle } from '../AppText/RecordTitle';
import { IconButton } from '../Button/IconButton';
import { Card, Column, Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { HeroPage } from '../Page/HeroPage';
import { Spinner } from '../ProgressBar/Spinner';
import { CurrentConditions } from './CurrentConditions';
import { DayList } from './DayList';
import { useForecast } from './useForecast';
import { WeatherCharts } from './WeatherCharts';

const HERO_RADIUS_M = 400;

export function WeatherScreen({ route, navigation }: StackScreenProps<'Weather'>) {
    const waypoint = useWaypoint(route.params.waypointId);
    useEffect(() => {
        if (waypoint === null) navigation.goBack();
    }, [waypoint, navigation]);
    return waypoint && <WaypointWeather waypoint={waypoint} />;
}

function WaypointWeather({ waypoint }: { waypoint: Waypoint }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useCurrentTime(60_000);
    const { cached, isLoading, errorKey, refreshForecast } = useForecast(waypoint);
    const days = useMemo(
        () => (cached ? groupHoursByDay(cached.forecast, nowMs) : []),
        [cached, nowMs],
    );
    // A forecast whose last hour has passed is of no more use than none.
    const forecast = days.length > 0 ? cached?.forecast : undefined;
    const age =
        cached &&
        formatter.formatTimeSpan(Math.max(60, (nowMs - Date.parse(cached.fetchedAt)) / 1000));
    const captionParts = [
        t('weather.title'),
        waypoint.eleM !== null && formatter.formatLength(waypoint.eleM).text,
    ];

    return (
        <HeroPage
            bounds={getBounds(
                [-HERO_RADIUS_M, HERO_RADIUS_M].map((offsetM) =>
                    offsetPosition(waypoint, offsetM, offsetM),
                ),
            )}
        >
            <Card>
                <Row>
                    <Column fill>
                        <AppText variant="caption" color="secondaryText">
                            {captionParts.filter(Boolean).join(' · ')}
                        </AppText>
                        <RecordTitle name={getWaypointTitle(waypoint, t)} />
                    </Column>
                    <IconButton
                        icon="refresh"
                        label={t('weather.refresh')}
                        disabled={isLoading}
                        onPress={refreshForecast}
                    />
                </Row>
                {errorKey && (
                    <Notice
                        tone="caution"
                        icon="wifi-off"
                        message={`${t(errorKey)}. ${forecast ? t('weather.cachedAge', { age }) : t('weather.noForecast')}`}
                    />
                )}
                {isLoading &&
                    (forecast ? (
                        <Notice
                            tone="inset"
                            icon="refresh"
                            message={`${t('common.loading')} ${t('weather.cachedAge', { age })}`}
                        />
                    ) : (
                        <Spinner />
                    ))}
                {forecast && cached && (
                    <>
                        <CurrentConditions
                            conditions={getConditionsAt(forecast, nowMs)}
                            day={days[0]}
                            timeZone={forecast.timeZone}
                        />
                        <AppText variant="caption" color="secondaryText">
                            {t('weather.fetchedAt', {
                                date: formatter.formatDate(cached.fetchedAt, 'day'),
                                time: formatter.formatTime(cached.fetchedAt),
                            })}
                        </AppText>
                    </>
                )}
            </Card>
            {forecast && (
                <>
                    <DayList days={days} timeZone={forecast.timeZone} />
                    <WeatherCharts days={days} timeZone={forecast.timeZone} />
                    <CreditLink text={t('about.weatherCredit')} url={OPEN_METEO_URL} />
                </>
            )}
        </HeroPage>
    );
}
