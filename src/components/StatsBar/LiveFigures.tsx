import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import type { Quantity } from '../../i18n/Formatter';
import { useFormatter } from '../../providers/runtime';
import { getElapsedS, type RecordingStatus } from '../../services/recording/recordingSession';
import { AppText, isolateLeftToRight } from '../AppText/AppText';
import { MISSING_VALUE } from '../FigureGrid/FigureGrid';
import { Icon, type IconName } from '../Icon/Icon';
import { IconText } from '../Icon/IconText';
import { Column, Row } from '../Layout/Layout';
import { StatusPill } from '../StatusPill/StatusPill';
import { styles } from './style';

interface FigureProps {
    icon: IconName;
    label: string;
    quantity: Quantity;
    isKnown: boolean;
}

function LiveFigure({ icon, label, quantity, isKnown }: FigureProps) {
    const value = isKnown ? quantity.value : MISSING_VALUE;
    return (
        <Column
            accessible
            role="group"
            aria-label={`${label} ${value} ${quantity.unit}`}
            style={styles.figure}
        >
            <AppText variant="figure" maxFontSizeMultiplier={1.2}>
                {value}
            </AppText>
            <IconText variant="caption" icon={icon} text={quantity.unit} />
        </Column>
    );
}

export function LiveFigures({ recording }: { recording: RecordingStatus | null }) {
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
        <Column fill>
            <Row gap="xs">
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
                <Row style={styles.problem}>
                    <StatusPill tone="caution" icon="satellite-variant" text={problem} />
                </Row>
            )}
            <Row wrap style={styles.figures}>
                {recording && (
                    <LiveFigure
                        icon="walk"
                        label={t('figure.distance')}
                        quantity={formatter.formatDistance(recording.distanceM)}
                        isKnown
                    />
                )}
                <LiveFigure
                    icon="terrain"
                    label={t('figure.elevation')}
                    quantity={formatter.formatLength(position?.eleM ?? 0)}
                    isKnown={typeof position?.eleM === 'number'}
                />
                <LiveFigure
                    icon="speedometer"
                    label={t('figure.speed')}
                    quantity={formatter.formatSpeed(position?.speedMps ?? 0)}
                    isKnown={position !== null}
                />
            </Row>
        </Column>
    );
}
