import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pickBackup, shareBackup } from '../../store/thunks/backup';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Page } from '../Page/Page';
import { Section } from '../Page/Section';

export function BackupScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isOnboarded = useAppSelector((state) => state.service.isOnboarded);
    return (
        <Page isStacked title={t('backup.title')}>
            {isOnboarded && (
                <Section title={t('backup.createTitle')}>
                    <AppText color="secondaryText">{t('backup.createBody')}</AppText>
                    <Button
                        icon="archive-arrow-up-outline"
                        label={t('backup.create')}
                        onPress={() => dispatch(shareBackup())}
                    />
                </Section>
            )}
            <Section title={t('backup.restoreTitle')}>
                <AppText color="secondaryText">{t('backup.restoreBody')}</AppText>
                <Button
                    variant={isOnboarded ? 'tonal' : 'primary'}
                    icon="archive-arrow-down-outline"
                    label={t('backup.chooseFile')}
                    onPress={() => dispatch(pickBackup())}
                />
            </Section>
        </Page>
    );
}
