import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Formatter } from '../../i18n/Formatter';
import type { ForecastHour } from '../../model/forecast';
import { useFormatter } from '../../providers/runtime';
import type { DayWithHours } from '../../services/weather/forecastDays';
import { AppText } from '../AppText/AppText';
import { MISSING_VALUE } from '../FigureGrid/FigureGrid';
import { Icon } from '../Icon/Icon';
import { IconText } from '../Icon/IconText';
import { Column, Divider } from '../Layout/Layout';
import { ListRowContent } from '../ListRow/ListRow';
import { Section } from '../Page/Section';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';
import { describeCondition } from './weatherConditions';

const MIN_SHOWN_UV_INDEX = 1;

function formatTemperature(formatter: Formatter, celsius: number | null): string {
    return celsius === null ? MISSING_VALUE : formatter.formatTemperature(celsius).text;
}

export function DayList({ days, timeZone }: { days: DayWithHours[]; timeZone: string }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatter = useFormatter();
    const [expandedDate, setExpandedDate] = useState<string | null>(days[0].date);
    return (
        <Section title={t('weather.hourly')}>
            {days.map(({ date, hours, ...day }) => {
                const { icon, labelKey } = describeCondition(day.conditionCode, true);
                const isExpanded = date === expandedDate;
                return (
                    <Fragment key={date}>
                        <Divider />
                        <Touchable
                            aria-expanded={isExpanded}
                            onPress={() => setExpandedDate(isExpanded ? null : date)}
                        >
                            <ListRowContent
                                icon={icon}
                                title={formatter.formatDate(date, 'day', 'UTC')}
                                subtitle={t(labelKey)}
                            >
                                <AppText color="secondaryText">
                                    {formatTemperature(formatter, day.minTemperatureC)}
                                </AppText>
                                <AppText variant="label">
                                    {formatTemperature(formatter, day.maxTemperatureC)}
                                </AppText>
                                <Icon
                                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                                    size={20}
                                    color="secondaryText"
                                />
                            </ListRowContent>
                        </Touchable>
                        {isExpanded && (
                            <ScrollView
                                horizontal
                                tabIndex={0}
                                contentContainerStyle={styles.hours}
                            >
                                {hours.map((hour) => (
                                    <HourColumn key={hour.timeMs} hour={hour} timeZone={timeZone} />
                                ))}
                            </ScrollView>
                        )}
                    </Fragment>
                );
            })}
        </Section>
    );
}

function HourColumn({ hour, timeZone }: { hour: ForecastHour; timeZone: string }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatter = useFormatter();
    const { icon, labelKey } = describeCondition(hour.conditionCode, hour.isDay);
    const time = formatter.formatTime(hour.timeMs, timeZone);
    return (
        <Column role="group" aria-label={time} style={styles.hour}>
            <AppText variant="captionLabel">{time}</AppText>
            <View accessible role="img" aria-label={t(labelKey)}>
                <Icon name={icon} color="success" />
            </View>
            <AppText variant="label">{formatTemperature(formatter, hour.temperatureC)}</AppText>
            {hour.windSpeedMps !== null && (
                <AppText variant="caption" color="secondaryText">
                    {formatter.formatWindSpeed(hour.windSpeedMps).text}
                </AppText>
            )}
            {hour.precipitationPercent !== null && (
                <IconText
                    variant="caption"
                    icon="water-outline"
                    text={formatter.formatPercent(hour.precipitationPercent).text}
                />
            )}
            {hour.precipitationMm ? (
                <AppText variant="caption" color="secondaryText">
                    {formatter.formatPrecipitation(hour.precipitationMm).text}
                </AppText>
            ) : null}
            {hour.uvIndex !== null && hour.uvIndex >= MIN_SHOWN_UV_INDEX && (
                <AppText variant="caption" color="secondaryText">
                    {t('weather.hourlyUvIndex', { index: formatter.formatNumber(hour.uvIndex) })}
                </AppText>
            )}
        </Column>
    );
}
