import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { Card } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Page } from '../Page/Page';
import { GUIDE_TOPICS, type GuideTopic } from './guideTopics';

export function GuideScreen({ navigation }: StackScreenProps<'Guide'>) {
    const { t } = useTranslation();
    return (
        <Page isStacked title={t('guide.title')}>
            <Card gap="sm">
                {(Object.keys(GUIDE_TOPICS) as GuideTopic[]).map((topic) => (
                    <ListRow
                        key={topic}
                        icon={GUIDE_TOPICS[topic].icon}
                        title={t(`guide.topic.${topic}.title`)}
                        onPress={() => navigation.navigate('GuideTopic', { topic })}
                    />
                ))}
            </Card>
        </Page>
    );
}
