import { useTranslation } from 'react-i18next';
import { getCompassPoint } from '../../geo/heading';
import type { Forecast, ForecastDay } from '../../model/forecast';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { FigureGrid, MISSING_VALUE } from '../FigureGrid/FigureGrid';
import { Icon } from '../Icon/Icon';
import { IconText } from '../Icon/IconText';
import { Column, Divider, Row } from '../Layout/Layout';
import { describeCondition } from './weatherConditions';

interface Props {
    conditions: Forecast['current'];
    day: ForecastDay;
    timeZone: string;
}

export function CurrentConditions({ conditions, day: { daylight, maxUvIndex }, timeZone }: Props) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const {
        temperatureC,
        apparentTemperatureC,
        windSpeedMps,
        windGustMps,
        windDirectionDeg,
        humidityPercent,
    } = conditions;
    const { icon, labelKey } = describeCondition(conditions.conditionCode, conditions.isDay);
    const temperature = temperatureC === null ? null : formatter.formatTemperature(temperatureC);
    const sunTimes = typeof daylight === 'string' ? null : daylight;
    const windDirection =
        windDirectionDeg === null ? '' : t(`compass.point.${getCompassPoint(windDirectionDeg)}`);

    return (
        <>
            <Row gap="md">
                <Icon name={icon} size={48} color="success" />
                <AppText variant="largeFigure">
                    {temperature ? temperature.value + temperature.unit : MISSING_VALUE}
                </AppText>
                <Column fill>
                    <AppText variant="label">{t(labelKey)}</AppText>
                    {apparentTemperatureC !== null && (
                        <AppText variant="caption" color="secondaryText">
                            {t('weather.feelsLike', {
                                temperature: formatter.formatTemperature(apparentTemperatureC).text,
                            })}
                        </AppText>
                    )}
                </Column>
            </Row>
            <FigureGrid
                figures={[
                    {
                        label: `${t('weather.wind')} ${windDirection}`,
                        quantity:
                            windSpeedMps === null ? null : formatter.formatWindSpeed(windSpeedMps),
                    },
                    {
                        label: t('weather.gusts'),
                        quantity:
                            windGustMps === null ? null : formatter.formatWindSpeed(windGustMps),
                    },
                    {
                        label: t('weather.humidity'),
                        quantity:
                            humidityPercent === null
                                ? null
                                : formatter.formatPercent(humidityPercent),
                    },
                ]}
            />
            <Divider />
            <FigureGrid
                figures={[
                    {
                        label: t('weather.sunrise'),
                        quantity: sunTimes && formatter.formatTime(sunTimes.sunriseMs, timeZone),
                    },
                    {
                        label: t('weather.sunset'),
                        quantity: sunTimes && formatter.formatTime(sunTimes.sunsetMs, timeZone),
                    },
                    {
                        label: t('weather.maxUvIndex'),
                        quantity: maxUvIndex === null ? null : formatter.formatNumber(maxUvIndex),
                    },
                ]}
            />
            {typeof daylight === 'string' && (
                <IconText icon="theme-light-dark" text={t(`weather.daylight.${daylight}`)} />
            )}
        </>
    );
}
