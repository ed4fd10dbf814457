import { useTranslation } from 'react-i18next';
import { useFormatter } from '../providers/runtime';
import { getSignalState } from '../services/location/signalState';
import { selectPosition } from '../store/selectors';
import { useCurrentTime } from './useCurrentTime';
import { useFocusedSelector } from './useFocusedSelector';

/** `problem` describes the signal unless it is good; `position` is null unless it is recent. */
export function useSignal(storedFixAtMs: number | null) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useCurrentTime();
    const position = useFocusedSelector(selectPosition);
    const state = getSignalState(position, nowMs, storedFixAtMs);
    const ageS = (nowMs - (position?.timeMs ?? storedFixAtMs ?? nowMs)) / 1000;
    return {
        nowMs,
        position: state === 'stale' ? null : position,
        problem:
            state === 'good' ? null : t(`signal.${state}`, { age: formatter.formatTimeSpan(ageS) }),
    };
}
