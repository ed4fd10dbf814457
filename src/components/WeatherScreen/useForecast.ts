import { useEffect, useState } from 'react';
import type { CachedForecast } from '../../model/forecast';
import type { Waypoint } from '../../model/waypoint';
import { useServices } from '../../providers/runtime';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { getLookupErrorKey, type LookupErrorKey } from '../../store/thunks/errors';

interface ForecastState {
    cached: CachedForecast | null;
    isLoading: boolean;
    errorKey?: LookupErrorKey;
}

/** Shows the cached forecast at once, and replaces it if a newer one can be fetched. */
export function useForecast(waypoint: Waypoint): ForecastState & { refreshForecast(): void } {
    const { weather } = useServices();
    const isOnline = useAppSelector(selectIsOnline);
    const [state, setState] = useState<ForecastState>({ cached: null, isLoading: true });
    const [refreshCount, setRefreshCount] = useState(0);

    useEffect(() => {
        let isCurrent = true;
        const publishState = (next: ForecastState) => isCurrent && setState(next);
        const loadForecast = async () => {
            let cached: CachedForecast | null = null;
            try {
                cached = await weather.getCachedForecast(waypoint);
                const needsRequest = !cached || !weather.isFresh(cached) || refreshCount > 0;
                publishState({ cached, isLoading: needsRequest });
                if (needsRequest)
                    publishState({
                        cached: await weather.refreshForecast(waypoint),
                        isLoading: false,
                    });
            } catch (error) {
                publishState({ cached, isLoading: false, errorKey: getLookupErrorKey(error) });
            }
        };
        void loadForecast();
        return () => {
            isCurrent = false;
        };
    }, [weather, waypoint, refreshCount, isOnline]);

    return { ...state, refreshForecast: () => setRefreshCount(refreshCount + 1) };
}
