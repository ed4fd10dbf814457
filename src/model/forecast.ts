/** Always metric, so that a cached forecast survives a change of units or language. */
export interface WeatherConditions {
    timeMs: number;
    temperatureC: number | null;
    humidityPercent: number | null;
    /** Reduced to sea level. */
    pressureHpa: number | null;
    /** WMO weather code. */
    conditionCode: number | null;
    uvIndex: number | null;
    windSpeedMps: number | null;
    windGustMps: number | null;
    /** The direction from which the wind blows. */
    windDirectionDeg: number | null;
    precipitationMm: number | null;
    isDay: boolean;
}

export interface ForecastHour extends WeatherConditions {
    precipitationPercent: number | null;
}

export interface ForecastDay {
    /** `YYYY-MM-DD` at the forecast location. */
    date: string;
    daylight: { sunriseMs: number; sunsetMs: number } | 'polarDay' | 'polarNight' | null;
    maxUvIndex: number | null;
    conditionCode: number | null;
    minTemperatureC: number | null;
    maxTemperatureC: number | null;
}

export interface Forecast {
    /** IANA name of the location's time zone. */
    timeZone: string;
    current: WeatherConditions & { apparentTemperatureC: number | null };
    hours: ForecastHour[];
    days: ForecastDay[];
}

export interface CachedForecast {
    fetchedAt: string;
    forecast: Forecast;
}
