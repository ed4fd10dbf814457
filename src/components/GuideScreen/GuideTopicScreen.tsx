import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../providers/runtime';
import { APPROACH_DISTANCE_M } from '../../services/guidance/offRouteRule';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Card } from '../Layout/Layout';
import { Page } from '../Page/Page';
import { GUIDE_TOPICS } from './guideTopics';
import { styles } from './style';

const STEP_KEYS = ['step1', 'step2', 'step3', 'step4'] as const;

export function GuideTopicScreen({ route }: StackScreenProps<'GuideTopic'>) {
    const { t } = useTranslation();
    const approachDistance = useFormatter().formatDistance(APPROACH_DISTANCE_M).text;
    const { topic } = route.params;
    return (
        <Page isStacked title={t(`guide.topic.${topic}.title`)}>
            {STEP_KEYS.map((stepKey, index) => (
                <Card key={stepKey} style={styles.step}>
                    <View style={styles.stepIcon}>
                        <Icon name={GUIDE_TOPICS[topic].stepIcons[index]} size={22} color="white" />
                    </View>
                    <AppText fill>
                        {t(`guide.topic.${topic}.${stepKey}`, { approachDistance })}
                    </AppText>
                </Card>
            ))}
        </Page>
    );
}
