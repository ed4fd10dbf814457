import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settings';
import { ChoiceGroup } from './ChoiceGroup';

export function LanguageChoice() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <ChoiceGroup
            label={t('settings.language')}
            values={LANGUAGES}
            selectedValue={useAppSelector(selectSettings).language}
            getLabel={(language) => t('common.languageName', { lng: language })}
            onSelect={(language) => dispatch(updateSettings({ language }))}
        />
    );
}
