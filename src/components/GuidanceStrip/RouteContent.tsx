import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { RouteGuidanceStatus } from '../../services/guidance/guidanceStatus';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { OffRouteSummary } from './OffRouteSummary';
import { ReturnButtons, ReturnRow } from './ReturnButtons';
import { RouteControls } from './RouteControls';
import { RouteOutlook } from './RouteOutlook';
import { RouteSummary } from './RouteSummary';
import { useStyles } from './style';

interface Props {
    guidance: RouteGuidanceStatus;
    mapBearingDeg: number;
}

const MIN_EXPANDED_SCREEN_HEIGHT = 760;
/** On a shorter screen the full outlook would push the strip's buttons out of view. */
const MIN_FULL_OUTLOOK_SCREEN_HEIGHT = 640;

export function RouteContent({ guidance, mapBearingDeg }: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    const alarmDetailsStyle = [
        styles.alarmDetails,
        useIsNarrowScreen() && styles.narrowAlarmDetails,
    ];
    const { height } = useSafeAreaFrame();
    const isTallScreen = height >= MIN_EXPANDED_SCREEN_HEIGHT;
    const showsFullOutlook = height >= MIN_FULL_OUTLOOK_SCREEN_HEIGHT;
    // The alarm starts folded, because the hiker then needs the map.
    const [expansion, setExpansion] = useState({ normal: isTallScreen, alarm: false });
    const appearance = guidance.state === 'offRoute' ? 'alarm' : 'normal';
    const isExpanded = expansion[appearance];

    const toggleButton = (
        <IconButton
            variant={appearance === 'alarm' ? 'plainWhite' : 'plain'}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'guidance.collapse' : 'guidance.expand')}
            onPress={() => setExpansion({ ...expansion, [appearance]: !isExpanded })}
        />
    );
    const details = isExpanded && (
        <Column gap="sm" style={appearance === 'alarm' && alarmDetailsStyle}>
            {(showsFullOutlook || appearance === 'normal') && (
                <RouteOutlook guidance={guidance} showsChart={showsFullOutlook} />
            )}
            <RouteControls isPaused={guidance.isPaused} />
            {appearance === 'normal' && <ReturnRow />}
        </Column>
    );

    return appearance === 'alarm' ? (
        <>
            <OffRouteSummary guidance={guidance} mapBearingDeg={mapBearingDeg} />
            <Row>
                <Row fill wrap>
                    <ReturnButtons variant="onAlarm" />
                </Row>
                {toggleButton}
            </Row>
            {details}
        </>
    ) : (
        <>
            <RouteSummary guidance={guidance} toggleButton={toggleButton} />
            {details}
        </>
    );
}
