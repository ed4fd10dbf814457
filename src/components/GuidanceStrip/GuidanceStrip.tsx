import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectGuidance } from '../../store/selectors';
import { FloatingCard } from '../Map/MapChrome';
import { ArrivalContent } from './ArrivalContent';
import { RouteContent } from './RouteContent';
import { useStyles } from './style';
import { TargetContent } from './TargetContent';

export const GuidanceStrip = memo(function GuidanceStrip({
    mapBearingDeg,
}: {
    mapBearingDeg: number;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const guidance = useFocusedSelector(selectGuidance);
    if (!guidance) return null;

    return (
        <FloatingCard
            role="group"
            aria-label={t('guidance.title')}
            style={[styles.strip, guidance.state === 'offRoute' && styles.alarm]}
        >
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
                {guidance.state === 'arrived' ? (
                    <ArrivalContent name={guidance.name} />
                ) : guidance.mode === 'direct' ? (
                    <TargetContent guidance={guidance} mapBearingDeg={mapBearingDeg} />
                ) : (
                    <RouteContent guidance={guidance} mapBearingDeg={mapBearingDeg} />
                )}
            </ScrollView>
        </FloatingCard>
    );
});
