import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { normalizeText } from '../../model/text';
import { useConfirmation } from '../../providers/confirmation';
import { useFormatter, useServices } from '../../providers/runtime';
import type { RecordingStatus } from '../../services/recording/recordingSession';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecording } from '../../store/selectors';
import { discardRecording, saveRecording } from '../../store/thunks/recording';
import { closeSheet, setRecordingName } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { ElevationChart } from '../Chart/ElevationChart';
import { FigureGrid } from '../FigureGrid/FigureGrid';
import { MAX_NAME_LENGTH, TextField } from '../Form/TextField';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';

/** The recording runs on behind this sheet, so closing it or a kill loses nothing. */
export function SaveRecordingSheet() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const recording = useAppSelector(selectRecording);
    if (!recording) return null;

    const hasPoints = recording.pointCount > 0;
    const confirmDiscard = async () => {
        const request = {
            title: t('recording.discardTitle'),
            body: t('confirm.deleteBody'),
            confirmLabel: t('common.discard'),
        };
        if (!hasPoints || (await requestConfirmation(request))) await dispatch(discardRecording());
    };
    return (
        <Sheet title={t(hasPoints ? 'recording.saveTitle' : 'recording.emptyTitle')}>
            {hasPoints ? (
                <SaveForm recording={recording} />
            ) : (
                <AppText color="secondaryText">{t('recording.emptyBody')}</AppText>
            )}
            <Row wrap>
                <Button
                    grow
                    variant={hasPoints ? 'plain' : 'primary'}
                    label={t('recording.keep')}
                    onPress={() => dispatch(closeSheet())}
                />
                <Button
                    grow
                    variant="plainDanger"
                    label={t('common.discard')}
                    onPress={confirmDiscard}
                />
            </Row>
        </Sheet>
    );
}

function SaveForm({ recording }: { recording: RecordingStatus }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const { recorder } = useServices().hike;
    const profile = useAsyncValue(useCallback(() => recorder.getProfile(), [recorder]));
    const [isSaving, setIsSaving] = useState(false);
    const { trackId, startedAtMs } = recording;
    const typed = useAppSelector((state) => state.ui.recordingName);
    const name =
        typed?.trackId === trackId ? typed.name : formatter.formatDate(startedAtMs, 'long');

    const submitName = async () => {
        setIsSaving(true);
        await dispatch(saveRecording(normalizeText(name)));
        setIsSaving(false);
    };
    return (
        <>
            <FigureGrid
                figures={[
                    {
                        label: t('figure.distance'),
                        quantity: formatter.formatDistance(recording.distanceM),
                    },
                    {
                        label: t('figure.ascent'),
                        quantity: formatter.formatLength(recording.ascentM),
                    },
                    {
                        label: t('figure.duration'),
                        quantity: formatter.formatDuration(recording.durationS),
                    },
                ]}
            />
            {profile && <ElevationChart profile={profile} height={56} />}
            <TextField
                label={t('common.name')}
                value={name}
                maxLength={MAX_NAME_LENGTH}
                selectTextOnFocus
                onChangeText={(text) => dispatch(setRecordingName({ trackId, name: text }))}
            />
            <Button label={t('common.save')} loading={isSaving} onPress={submitName} />
        </>
    );
}
