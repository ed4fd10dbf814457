import * as z from 'zod';
import { wrapDegrees } from '../../geo/sphere';
import type { FeaturePorts } from '../../ports';
import { OpenMeteoClient, type OpenMeteoOptions } from './OpenMeteoClient';
import { FORECAST_CALL_COUNT, FORECAST_PARAMETERS, parseForecast } from './openMeteoForecast';

const MAX_POINTS_PER_REQUEST = 100;
/** About 10 m for a model with 90 m cells, and about 1 km for a forecast. */
const ELEVATION_DECIMALS = 4;
const FORECAST_DECIMALS = 2;

/** The service has no data at a longitude of exactly 180. */
function formatLongitude(lon: number, decimals: number): string {
    return wrapDegrees(Number(lon.toFixed(decimals))).toFixed(decimals);
}

export function createOpenMeteoSources(
    options: OpenMeteoOptions,
): Pick<FeaturePorts, 'elevationSource' | 'weatherSource'> {
    const client = new OpenMeteoClient(options);
    return {
        elevationSource: {
            async fetchElevations(positions) {
                client.reserveCalls(positions.length);
                const elevationsM: (number | null)[] = [];
                for (let start = 0; start < positions.length; start += MAX_POINTS_PER_REQUEST) {
                    const batch = positions.slice(start, start + MAX_POINTS_PER_REQUEST);
                    const response = await client.fetchJson('/v1/elevation', {
                        latitude: batch.map(({ lat }) => lat.toFixed(ELEVATION_DECIMALS)).join(','),
                        longitude: batch
                            .map(({ lon }) => formatLongitude(lon, ELEVATION_DECIMALS))
                            .join(','),
                    });
                    const schema = z.object({
                        elevation: z.array(z.number().nullable()).length(batch.length),
                    });
                    elevationsM.push(...schema.parse(response).elevation);
                }
                return elevationsM;
            },
        },
        weatherSource: {
            async fetchForecast({ lat, lon, eleM }) {
                client.reserveCalls(FORECAST_CALL_COUNT);
                const response = await client.fetchJson('/v1/forecast', {
                    latitude: lat.toFixed(FORECAST_DECIMALS),
                    longitude: formatLongitude(lon, FORECAST_DECIMALS),
                    ...(eleM !== null && { elevation: eleM.toFixed(0) }),
                    ...FORECAST_PARAMETERS,
                });
                return parseForecast(response);
            },
        },
    };
}
