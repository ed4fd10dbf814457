import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecording } from '../../store/selectors';
import { stopGuidance } from '../../store/thunks/guidance';
import { openSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';

export function ArrivalContent({ name }: { name: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasRecording = useAppSelector((state) => selectRecording(state) !== null);
    const title = t('notification.title.arrival');
    useAnnouncement(title);

    const finishHike = async () => {
        await dispatch(stopGuidance());
        dispatch(openSheet({ type: 'saveRecording' }));
    };
    return (
        <>
            <Row role="alert" gap="md">
                <Icon name="flag-checkered" size={36} color="success" />
                <Column fill>
                    <AppText variant="heading">{title}</AppText>
                    <AppText variant="small" color="secondaryText" numberOfLines={2}>
                        {name}
                    </AppText>
                </Column>
            </Row>
            <Row wrap>
                {hasRecording && (
                    <Button grow compact label={t('guidance.stopAndSave')} onPress={finishHike} />
                )}
                <Button
                    grow
                    compact
                    variant="tonal"
                    label={t(hasRecording ? 'recording.keep' : 'common.done')}
                    onPress={() => dispatch(stopGuidance())}
                />
            </Row>
        </>
    );
}
