import type { LatLon } from '../geo/sphere';
import type { Forecast } from '../model/forecast';

export interface WeatherSource {
    /** Rejects on a timeout, a refusal or a malformed response. */
    fetchForecast(location: LatLon & { eleM: number | null }): Promise<Forecast>;
}
