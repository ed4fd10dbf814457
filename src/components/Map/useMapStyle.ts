import type { MapStyle } from '../../model/settings';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';

export function useMapStyle(override?: MapStyle): MapStyle {
    return useAppSelector((state) => override ?? selectSettings(state).mapStyle);
}
