import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { stopGuidance } from '../../store/thunks/guidance';
import { Button } from '../Button/Button';

export function StopGuidanceButton() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <Button
            grow
            compact
            variant="tonal"
            icon="close"
            label={t('guidance.stop')}
            onPress={() => dispatch(stopGuidance())}
        />
    );
}
