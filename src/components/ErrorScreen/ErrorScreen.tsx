import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectRecording } from '../../store/selectors';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Notice } from '../Notice/Notice';
import { Page } from '../Page/Page';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
    const { t } = useTranslation();
    const isRecording = useAppSelector((state) => selectRecording(state)?.state === 'recording');
    return (
        <Page title={t('common.appName')}>
            <EmptyState title={t('error.screenTitle')} body={t('error.screenBody')}>
                {isRecording && (
                    <Notice
                        tone="inset"
                        icon="record-circle-outline"
                        message={t('error.stillRecording')}
                    />
                )}
                <Button
                    icon="map-outline"
                    label={t('error.backToMap')}
                    onPress={resetErrorBoundary}
                />
            </EmptyState>
        </Page>
    );
}
