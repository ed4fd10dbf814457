import { useTranslation } from 'react-i18next';
import { getCompassPoint } from '../../geo/heading';
import { useSignal } from '../../hooks/useSignal';
import { useFormatter, useRunAction } from '../../providers/runtime';
import type { RouteGuidanceStatus } from '../../services/guidance/guidanceStatus';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { DirectionArrow } from './DirectionArrow';
import { Headline } from './Headline';

export function OffRouteSummary({
    guidance,
    mapBearingDeg,
}: {
    guidance: RouteGuidanceStatus;
    mapBearingDeg: number;
}) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const runAction = useRunAction();
    const { problem } = useSignal(guidance.lastFixAtMs);
    const { isMuted } = guidance;
    const bearingDeg = guidance.nearestPoint?.bearingDeg ?? 0;
    const direction = t(`guidance.trailDirection.${getCompassPoint(bearingDeg)}`);
    const remaining = t('guidance.remaining', {
        distance: formatter.formatDistance(guidance.remainingM).text,
    });

    return (
        <Row>
            <DirectionArrow angleDeg={bearingDeg - mapBearingDeg} color="white" />
            <Column fill>
                <Headline meaning="offRoute" distanceM={guidance.offRouteM} />
                <AppText
                    variant="small"
                    color="white"
                >{`${direction} · ${problem ?? remaining}`}</AppText>
            </Column>
            <IconButton
                variant={isMuted ? 'onAlarm' : 'onAlarmInverse'}
                icon={isMuted ? 'bell-ring-outline' : 'bell-off-outline'}
                label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
                onPress={() => runAction(({ hike }) => hike.setAlertsMuted(!isMuted))}
            />
        </Row>
    );
}
