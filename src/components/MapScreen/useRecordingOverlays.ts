import { useEffect, useMemo, useState } from 'react';
import type { Outline } from '../../geo/outline';
import type { MapOverlay } from '../../ports/mapView';
import { useServices } from '../../providers/runtime';
import { watchRecordingOutline } from '../../services/recording/watchRecordingOutline';
import { useAppSelector } from '../../store/hooks';
import { selectRecording } from '../../store/selectors';
import { createRecordingOverlay } from '../Map/layers/trackOverlays';

const NO_OUTLINE: Record<'sealed' | 'tail', Outline> = { sealed: [], tail: [] };

export function useRecordingOverlays(): MapOverlay[] {
    const services = useServices();
    const trackId = useAppSelector((state) => selectRecording(state)?.trackId);
    const [{ sealed, tail }, setOutline] = useState(NO_OUTLINE);

    useEffect(() => {
        if (!trackId) return;
        const unsubscribe = watchRecordingOutline(services, services.hike.recorder, setOutline);
        return () => {
            unsubscribe();
            setOutline(NO_OUTLINE);
        };
    }, [services, trackId]);

    return [
        useMemo(() => createRecordingOverlay('sealed', sealed), [sealed]),
        useMemo(() => createRecordingOverlay('tail', tail), [tail]),
    ];
}
