import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { useFormatter } from '../../providers/runtime';
import { getElapsedS, type RecordingStatus } from '../../services/recording/recordingSession';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { StatusPill } from '../StatusPill/StatusPill';
import { styles } from './style';

export function StatusLine({ recording }: { recording: RecordingStatus | null }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { nowMs, position, problem } = useSignal(recording?.lastFixAtMs ?? null);
    const isPaused = recording?.state === 'paused';
    const accuracy = position && formatter.formatDistance(position.accuracyM);
    const statusParts = [
        t(`recording.state.${recording?.state ?? 'idle'}`),
        recording && formatter.formatStopwatch(getElapsedS(recording, nowMs)),
        accuracy && `${isolateLeftToRight(`±${accuracy.value}`)}\u00A0${accuracy.unit}`,
    ];
    return (
        <Row wrap spread gap="xs">
            <Row gap="xs" style={styles.status}>
                {recording && (
                    <Icon
                        name={isPaused ? 'pause' : 'circle'}
                        size={isPaused ? 14 : 9}
                        color="danger"
                    />
                )}
                <AppText variant="caption" color="secondaryText">
                    {statusParts.filter(Boolean).join(' · ')}
                </AppText>
            </Row>
            {problem && !isPaused && (
                <StatusPill tone="caution" icon="satellite-variant" text={problem} />
            )}
        </Row>
    );
}
