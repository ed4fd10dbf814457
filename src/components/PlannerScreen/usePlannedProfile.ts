import { useState } from 'react';
import type { LatLon } from '../../geo/sphere';
import type { TrackPoint } from '../../geo/trackStatistics';
import { useServices } from '../../providers/runtime';
import { fetchProfilePoints } from '../../services/planner/plannedPoints';
import { getLookupErrorKey, type LookupErrorKey } from '../../store/thunks/errors';

export interface ProfileState {
    isLoading?: boolean;
    points?: TrackPoint[];
    errorKey?: LookupErrorKey;
}

/** A profile is valid only for the vertices that it was fetched for; an edit hides it. */
export function usePlannedProfile(vertices: LatLon[]): ProfileState & { fetchProfile(): void } {
    const { elevationSource } = useServices();
    const [request, setRequest] = useState<ProfileState & { vertices: LatLon[] }>();

    const fetchProfile = async () => {
        setRequest({ vertices, isLoading: true });
        try {
            setRequest({ vertices, points: await fetchProfilePoints(vertices, elevationSource) });
        } catch (error) {
            setRequest({ vertices, errorKey: getLookupErrorKey(error) });
        }
    };
    return { ...(request?.vertices === vertices && request), fetchProfile };
}
