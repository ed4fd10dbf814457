import type { RouteIndex } from '../geo/RouteIndex';
import { useServices } from '../providers/runtime';
import { useAppSelector } from '../store/hooks';

/** The geometry stays out of the store, but it changes only together with the guidance status. */
export function useGuidanceRouteIndex(): RouteIndex | null {
    const { guide } = useServices().hike;
    return useAppSelector(() => guide.routeIndex);
}
