import type { CachedForecast } from '../../model/forecast';
import type { Waypoint } from '../../model/waypoint';
import { selectCachedForecast, upsertCachedForecast } from '../../storage/weatherCache';
import type { FeatureContext } from '../context';
import { runIsolated } from '../events';

/** The provider updates current conditions every 15 minutes. */
const MAX_FRESH_AGE_MS = 15 * 60_000;

export class WeatherService {
    constructor(private readonly context: FeatureContext) {}

    getCachedForecast(waypoint: Waypoint): Promise<CachedForecast | null> {
        return selectCachedForecast(this.context.database, waypoint);
    }

    isFresh({ fetchedAt }: CachedForecast): boolean {
        return this.context.clock.getTimeMs() - Date.parse(fetchedAt) < MAX_FRESH_AGE_MS;
    }

    /** Rejects if the source does, leaving the cached forecast in place. */
    async refreshForecast(waypoint: Waypoint): Promise<CachedForecast> {
        const { weatherSource, clock, database, events } = this.context;
        const forecast = await weatherSource.fetchForecast(waypoint);
        const cached = { forecast, fetchedAt: new Date(clock.getTimeMs()).toISOString() };
        await runIsolated(events, () => upsertCachedForecast(database, waypoint, cached));
        return cached;
    }
}
