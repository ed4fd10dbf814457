import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { MISSING_VALUE } from '../FigureGrid/FigureGrid';
import { Row } from '../Layout/Layout';
import { useStyles } from './style';

interface Props {
    distanceM: number | null;
    meaning: 'remaining' | 'toTrail' | 'offRoute';
}

export function Headline({ distanceM, meaning }: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { value, unit } = useFormatter().formatDistance(distanceM ?? 0);
    const isAlarm = meaning === 'offRoute';
    return (
        <Row accessible wrap style={styles.headline}>
            <AppText variant="largeFigure" color={isAlarm ? 'white' : 'text'}>
                {distanceM === null ? MISSING_VALUE : value}
            </AppText>
            <AppText variant="label" color={isAlarm ? 'white' : 'secondaryText'}>
                {t(`guidance.headline.${meaning}`, { unit })}
            </AppText>
        </Row>
    );
}
