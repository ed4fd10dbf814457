import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../providers/runtime';
import { type BackupArchive, openBackupArchive } from '../../services/backup/BackupArchive';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shareBackup } from '../../store/thunks/files';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Page } from '../Page/Page';
import { Section } from '../Page/Section';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const isOnboarded = useAppSelector((state) => state.service.isOnboarded);
    const [archive, setArchive] = useState<BackupArchive | null>(null);

    const pickArchive = () =>
        runAction(async ({ files }) => {
            const [file] = await files.pickFiles({ multiple: false });
            if (file) setArchive(await openBackupArchive(file));
        });
    return (
        <>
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
                        onPress={pickArchive}
                    />
                </Section>
            </Page>
            {archive && (
                <RestoreSheet
                    archive={archive}
                    isNewPhone={!isOnboarded}
                    onClose={() => setArchive(null)}
                />
            )}
        </>
    );
}
