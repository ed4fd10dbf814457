import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignal } from '../../hooks/useSignal';
import { useFormatter } from '../../providers/runtime';
import { getDaylightOutlook } from '../../services/guidance/daylight';
import type { RouteGuidanceStatus } from '../../services/guidance/guidanceStatus';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { StatusPill, type StatusPillProps } from '../StatusPill/StatusPill';
import { Headline } from './Headline';
import { useStyles } from './style';
import { useGuidanceWarning } from './useGuidanceWarning';

function useRouteStatus(guidance: RouteGuidanceStatus): StatusPillProps {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { offRouteThresholdM } = useAppSelector(selectSettings);
    if (guidance.state === 'approaching' || guidance.offRouteM === null)
        return { tone: 'neutral', icon: 'bell-sleep-outline', text: t('guidance.approaching') };
    const distance = formatter.formatDistance(guidance.offRouteM).text;
    return guidance.offRouteM > offRouteThresholdM
        ? { tone: 'caution', icon: 'alert-outline', text: t('guidance.fromTrail', { distance }) }
        : { tone: 'success', icon: 'check', text: `${t('guidance.onRoute')} · ${distance}` };
}

export function RouteSummary({
    guidance,
    toggleButton,
}: {
    guidance: RouteGuidanceStatus;
    toggleButton: ReactNode;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatter = useFormatter();
    const signal = useSignal(guidance.lastFixAtMs);
    const warning = useGuidanceWarning(guidance, signal);
    const routeStatus = useRouteStatus(guidance);
    const { nowMs } = signal;
    const { remainingM, remainingAscentM, nearestPoint } = guidance;
    const isOnTrail = guidance.state === 'onRoute';
    const isApproaching = guidance.state === 'approaching' && guidance.lastFixAtMs !== null;
    const arrivalMs = nowMs + guidance.remainingTimeS * 1000;
    const isArrivalAfterSunset =
        isOnTrail &&
        nearestPoint &&
        getDaylightOutlook(nearestPoint, nowMs, arrivalMs).isArrivalAfterSunset;

    const summaryParts = [
        isApproaching &&
            t('guidance.remaining', { distance: formatter.formatDistance(remainingM).text }),
        remainingAscentM !== null &&
            t('guidance.climbLeft', { climb: formatter.formatLength(remainingAscentM).text }),
        isOnTrail && t('guidance.arrivalTime', { time: formatter.formatTime(arrivalMs) }),
    ];
    return (
        <Column>
            <Row wrap spread style={styles.summary}>
                <Headline
                    meaning={isApproaching ? 'toTrail' : 'remaining'}
                    distanceM={isApproaching ? guidance.offRouteM : remainingM}
                />
                <StatusPill {...(warning ?? routeStatus)} />
            </Row>
            <Row style={styles.summary}>
                <AppText fill variant="small" color="secondaryText">
                    {summaryParts.filter(Boolean).join(' · ') || guidance.name}
                </AppText>
                <View style={styles.inlineToggle}>{toggleButton}</View>
            </Row>
            {isArrivalAfterSunset && (
                <Row style={styles.caution}>
                    <StatusPill
                        tone="caution"
                        icon="weather-night"
                        text={t('guidance.afterSunset')}
                    />
                </Row>
            )}
        </Column>
    );
}
