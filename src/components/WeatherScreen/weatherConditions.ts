import type en from '../../i18n/locales/en.json';
import type { IconName } from '../Icon/Icon';

type ConditionKey = keyof typeof en.weather.condition;

const ICON_GROUPS: { codes: number[]; icon: IconName; nightIcon?: IconName }[] = [
    { codes: [0, 1], icon: 'weather-sunny', nightIcon: 'weather-night' },
    { codes: [2], icon: 'weather-partly-cloudy', nightIcon: 'weather-night-partly-cloudy' },
    { codes: [3], icon: 'weather-cloudy' },
    { codes: [45, 48], icon: 'weather-fog' },
    { codes: [51, 53, 55, 61, 63, 80, 81], icon: 'weather-rainy' },
    { codes: [65, 82], icon: 'weather-pouring' },
    { codes: [56, 57, 66, 67], icon: 'weather-snowy-rainy' },
    { codes: [71, 73, 77, 85], icon: 'weather-snowy' },
    { codes: [75, 86], icon: 'weather-snowy-heavy' },
    { codes: [95, 96, 99], icon: 'weather-lightning-rainy' },
];

/** Maps a WMO weather code to an icon and a translation key. */
export function describeCondition(code: number | null, isDay: boolean) {
    const group = ICON_GROUPS.find(({ codes }) => code !== null && codes.includes(code));
    const key = (group ? `code${code}` : 'unknown') as ConditionKey;
    const icon: IconName =
        (isDay ? undefined : group?.nightIcon) ?? group?.icon ?? 'cloud-question-outline';
    return { icon, labelKey: `weather.condition.${key}` as const };
}
