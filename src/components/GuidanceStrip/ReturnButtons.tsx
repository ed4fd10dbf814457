import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGuidance } from '../../store/selectors';
import type { ReturnMode } from '../../store/sheets';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { useStyles } from './style';

export function ReturnButtons({ variant }: { variant: 'tonal' | 'onAlarm' }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isRetracing = useAppSelector((state) => selectGuidance(state)?.mode === 'retrace');
    const returnToStart = (mode: ReturnMode) =>
        dispatch(requestLocationIntent({ type: 'returnToStart', mode }));
    return (
        <>
            {!isRetracing && (
                <Button
                    grow
                    compact
                    variant={variant}
                    icon="keyboard-return"
                    label={t('guidance.retrace')}
                    onPress={() => returnToStart('retrace')}
                />
            )}
            <Button
                grow
                compact
                variant={variant}
                icon="arrow-top-right"
                label={t(variant === 'onAlarm' ? 'guidance.directToStart' : 'guidance.direct')}
                onPress={() => returnToStart('direct')}
            />
        </>
    );
}

export function ReturnRow() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Row wrap>
            <AppText variant="small" color="secondaryText" style={styles.returnLabel}>
                {t('guidance.backToStart')}
            </AppText>
            <Row wrap style={styles.returnButtons}>
                <ReturnButtons variant="tonal" />
            </Row>
        </Row>
    );
}
