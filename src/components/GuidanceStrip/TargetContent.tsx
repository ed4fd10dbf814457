import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useFormatter } from '../../providers/runtime';
import type { TargetGuidanceStatus } from '../../services/guidance/guidanceStatus';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Column, Row } from '../Layout/Layout';
import { PauseButton } from '../StatsBar/PauseButton';
import { StatusPill } from '../StatusPill/StatusPill';
import { DirectionArrow } from './DirectionArrow';
import { Headline } from './Headline';
import { StopGuidanceButton } from './StopGuidanceButton';
import { useStyles } from './style';
import { useGuidanceWarning } from './useGuidanceWarning';

export function TargetContent({
    guidance,
    mapBearingDeg,
}: {
    guidance: TargetGuidanceStatus;
    mapBearingDeg: number;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { bearingDeg, isPaused } = guidance;
    return (
        <>
            <Row gap="xs">
                {bearingDeg !== null && (
                    <DirectionArrow angleDeg={bearingDeg - mapBearingDeg} color="primary" />
                )}
                <Column fill>
                    <Row wrap spread style={styles.summary}>
                        <Headline meaning="remaining" distanceM={guidance.remainingM} />
                        <TargetStatus guidance={guidance} />
                    </Row>
                    <AppText
                        variant="small"
                        color="secondaryText"
                        numberOfLines={2}
                        style={styles.summary}
                    >
                        {guidance.name}
                    </AppText>
                </Column>
            </Row>
            <Row wrap>
                <Button
                    grow
                    compact
                    variant="tonal"
                    icon="compass-outline"
                    label={t('compass.title')}
                    onPress={() => navigation.navigate('Compass')}
                />
                <StopGuidanceButton />
                <PauseButton
                    isPaused={isPaused}
                    label={t(isPaused ? 'guidance.resume' : 'guidance.pause')}
                />
            </Row>
        </>
    );
}

function TargetStatus({ guidance }: { guidance: TargetGuidanceStatus }) {
    const formatter = useFormatter();
    const warning = useGuidanceWarning(guidance, useSignal(guidance.lastFixAtMs));
    if (warning) return <StatusPill {...warning} />;
    if (guidance.bearingDeg === null) return null;
    return (
        <StatusPill
            tone="success"
            icon="compass-outline"
            text={formatter.formatBearing(guidance.bearingDeg)}
        />
    );
}
