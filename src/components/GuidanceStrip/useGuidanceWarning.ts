import { useTranslation } from 'react-i18next';
import type { useSignal } from '../../hooks/useSignal';
import type { GuidanceStatus } from '../../services/guidance/guidanceStatus';
import type { StatusPillProps } from '../StatusPill/StatusPill';

/** Says why the figures of `guidance` may not be current; null while they are. */
export function useGuidanceWarning(
    { isPaused, lastFixAtMs }: GuidanceStatus,
    { problem }: ReturnType<typeof useSignal>,
): StatusPillProps | null {
    const { t } = useTranslation();
    if (isPaused) return { tone: 'neutral', icon: 'pause', text: t('recording.state.paused') };
    if (problem === null && lastFixAtMs !== null) return null;
    return { tone: 'caution', icon: 'satellite-variant', text: problem ?? t('signal.waiting') };
}
