import { useTranslation } from 'react-i18next';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { APP_VERSION } from '../../model/appVersion';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/runtime';
import {
    getProviderCredits,
    type ProviderId,
    TILE_PROVIDERS,
} from '../../services/tiles/tileProviders';
import { AppText } from '../AppText/AppText';
import { EmptyState } from '../EmptyState/EmptyState';
import { LinkRow, ListRow } from '../ListRow/ListRow';
import { Page } from '../Page/Page';
import { Section } from '../Page/Section';
import { OPEN_METEO_URL, TERRAIN_SOURCES } from './dataCredits';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
    const { t } = useTranslation();
    const { clock } = useServices();
    return (
        <Page isStacked title={t('about.title')}>
            <EmptyState
                title={t('common.appName')}
                body={`${t('about.version', { version: APP_VERSION })}\n${t('about.summary')}`}
            >
                <ListRow
                    icon="shield-lock-outline"
                    title={t('guide.topic.privacy.title')}
                    onPress={() => navigation.navigate('GuideTopic', { topic: 'privacy' })}
                />
                <ListRow
                    icon="license"
                    title={t('about.licences')}
                    onPress={() => navigation.navigate('Licences')}
                />
            </EmptyState>
            <Section title={t('settings.maps')}>
                {(Object.keys(TILE_PROVIDERS) as ProviderId[]).map((providerId) => {
                    const credits = getProviderCredits(providerId, clock.getTimeMs());
                    const texts =
                        providerId === 'relief' ? TERRAIN_SOURCES : credits.map(({ text }) => text);
                    return (
                        <LinkRow
                            key={providerId}
                            title={t(
                                `layers.style.${providerId === 'usgs' ? 'topographic' : providerId}`,
                            )}
                            subtitle={isolateLeftToRight(texts.join(' · '))}
                            url={credits[0].url}
                        />
                    );
                })}
            </Section>
            <Section title={t('about.otherCredits')}>
                <LinkRow
                    title={t('about.weatherCredit')}
                    subtitle="CC BY 4.0"
                    url={OPEN_METEO_URL}
                />
                <LinkRow
                    title={t('about.elevationCredit')}
                    subtitle="CC BY 4.0"
                    url={OPEN_METEO_URL}
                />
                <AppText variant="small" color="secondaryText">
                    {t('about.sampleCredit')}
                </AppText>
                <AppText variant="small" color="secondaryText">
                    {t('about.assetCredit')}
                </AppText>
                <AppText variant="small" color="secondaryText">
                    {t('about.translationCredit')}
                </AppText>
            </Section>
        </Page>
    );
}
