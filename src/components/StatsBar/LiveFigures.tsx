import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import type { Quantity } from '../../i18n/Formatter';
import { useFormatter } from '../../providers/runtime';
import type { RecordingStatus } from '../../services/recording/recordingSession';
import { AppText } from '../AppText/AppText';
import { MISSING_VALUE } from '../FigureGrid/FigureGrid';
import type { IconName } from '../Icon/Icon';
import { IconText } from '../Icon/IconText';
import { Column, Row } from '../Layout/Layout';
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
    const { position } = useSignal(null);
    return (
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
    );
}
