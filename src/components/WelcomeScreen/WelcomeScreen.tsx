import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { completeOnboarding } from '../../store/thunks/onboarding';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText/AppText';
import { Landscape } from '../Artwork/Landscape';
import { Button } from '../Button/Button';
import { LanguageChoice } from '../Form/LanguageChoice';
import { Column, Row } from '../Layout/Layout';
import { useStyles } from './style';

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const isNarrow = useIsNarrowScreen();
    const [isLoadingSample, setIsLoadingSample] = useState(false);

    const loadSample = async () => {
        setIsLoadingSample(true);
        await dispatch(completeOnboarding({ withSample: true }));
        setIsLoadingSample(false);
    };
    return (
        <ScrollView bounces={false} contentContainerStyle={styles.screen}>
            <View style={styles.artworkSlot}>
                <View style={styles.artwork}>
                    <Landscape isCompact={isNarrow} />
                </View>
            </View>
            <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
                <Column gap="xs">
                    <AppText variant="title">{t('common.appName')}</AppText>
                    <AppText color="secondaryText">{t('welcome.tagline')}</AppText>
                </Column>
                <LanguageChoice />
                <Column gap="sm" style={styles.actions}>
                    <Button
                        label={t('welcome.loadSample')}
                        loading={isLoadingSample}
                        onPress={loadSample}
                    />
                    <Row wrap>
                        <Button
                            grow
                            variant="plain"
                            compact={isNarrow}
                            label={t('welcome.startEmpty')}
                            onPress={() => dispatch(completeOnboarding({ withSample: false }))}
                        />
                        <Button
                            grow
                            variant="plain"
                            compact={isNarrow}
                            label={t('backup.restoreTitle')}
                            onPress={() => navigation.navigate('Backup')}
                        />
                    </Row>
                </Column>
            </Column>
        </ScrollView>
    );
}
