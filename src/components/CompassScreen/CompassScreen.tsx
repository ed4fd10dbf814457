import { useTranslation } from 'react-i18next';
import { useHeading } from '../../hooks/useHeading';
import { useSignal } from '../../hooks/useSignal';
import { useFormatter } from '../../providers/runtime';
import type { TargetGuidanceStatus } from '../../services/guidance/guidanceStatus';
import { useAppSelector } from '../../store/hooks';
import { selectGuidance } from '../../store/selectors';
import { AppText } from '../AppText/AppText';
import { FigureGrid, MISSING_VALUE } from '../FigureGrid/FigureGrid';
import { useGuidanceWarning } from '../GuidanceStrip/useGuidanceWarning';
import { Column, Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Page } from '../Page/Page';
import { Section } from '../Page/Section';
import { StatusPill } from '../StatusPill/StatusPill';
import { CompassDial } from './CompassDial';
import { styles } from './style';

const HEADING_INTERVAL_MS = 100;

export function CompassScreen() {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { heading, hasSensor } = useHeading({ isEnabled: true, intervalMs: HEADING_INTERVAL_MS });
    const guidance = useAppSelector(selectGuidance);
    const goTo = guidance?.mode === 'direct' ? guidance : null;

    return (
        <Page isStacked title={t('compass.title')}>
            {!hasSensor && (
                <Notice tone="caution" icon="compass-off-outline" message={t('compass.noSensor')} />
            )}
            {heading?.needsCalibration && (
                <Notice tone="caution" icon="infinity" message={t('compass.calibrate')} />
            )}
            <Column gap="lg" style={styles.instrument}>
                <Column accessible>
                    <AppText variant="largeFigure" centered>
                        {heading ? formatter.formatBearing(heading.degrees) : MISSING_VALUE}
                    </AppText>
                    {heading && (
                        <AppText color="secondaryText" centered>
                            {t(`compass.reference.${heading.reference}`)}
                        </AppText>
                    )}
                </Column>
                <CompassDial
                    headingDeg={heading?.degrees ?? 0}
                    targetBearingDeg={goTo?.bearingDeg ?? null}
                />
            </Column>
            {goTo && <TargetSection guidance={goTo} />}
        </Page>
    );
}

function TargetSection({ guidance }: { guidance: TargetGuidanceStatus }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const warning = useGuidanceWarning(guidance, useSignal(guidance.lastFixAtMs));
    const { name, state, bearingDeg, remainingM } = guidance;
    return (
        <Section title={name}>
            {state !== 'arrived' && warning && (
                <Row>
                    <StatusPill {...warning} />
                </Row>
            )}
            {state === 'arrived' ? (
                <AppText variant="heading" color="success">
                    {t('notification.title.arrival')}
                </AppText>
            ) : (
                <FigureGrid
                    figures={[
                        {
                            label: t('figure.bearing'),
                            quantity:
                                bearingDeg === null ? null : formatter.formatBearing(bearingDeg),
                        },
                        {
                            label: t('figure.distance'),
                            quantity:
                                remainingM === null ? null : formatter.formatDistance(remainingM),
                        },
                    ]}
                />
            )}
        </Section>
    );
}
