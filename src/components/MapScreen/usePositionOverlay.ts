import { useMemo } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useHeading } from '../../hooks/useHeading';
import type { MapOverlay } from '../../ports/mapView';
import { getSignalState } from '../../services/location/signalState';
import { selectPosition } from '../../store/selectors';
import { createPositionOverlay } from '../Map/layers/positionOverlays';

const HEADING_INTERVAL_MS = 250;

export function usePositionOverlay(): MapOverlay {
    const position = useFocusedSelector(selectPosition);
    const { heading } = useHeading({
        isEnabled: position !== null,
        intervalMs: HEADING_INTERVAL_MS,
    });
    const isStale = getSignalState(position, useCurrentTime()) === 'stale';
    const headingDeg = heading?.degrees ?? position?.courseDeg ?? null;
    return useMemo(
        () => createPositionOverlay(position, headingDeg, isStale),
        [position, headingDeg, isStale],
    );
}
