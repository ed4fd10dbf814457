import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    type CoordinateProblem,
    parseCoordinates,
} from '../../services/waypoints/parseCoordinates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { openSheet, showMap } from '../../store/uiSlice';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { CoordinatesField } from './CoordinatesField';

export function CoordinatesSheet() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { language } = useAppSelector(selectSettings);
    const [input, setInput] = useState('');
    const [problem, setProblem] = useState<CoordinateProblem | null>(null);

    const changeInput = (text: string) => {
        setInput(text);
        setProblem(null);
    };
    const submitInput = () => {
        const result = parseCoordinates(input, language);
        if (typeof result === 'string') return setProblem(result);
        dispatch(showMap({ center: result }));
        dispatch(
            openSheet({ type: 'newWaypoint', position: result, name: '', isPositionTyped: true }),
        );
    };
    return (
        <Sheet title={t('coordinates.title')} hasUnsavedChanges={input !== ''}>
            <CoordinatesField
                value={input}
                problem={problem}
                onChangeText={changeInput}
                onSubmitEditing={submitInput}
            />
            <Button label={t('common.continue')} onPress={submitInput} />
        </Sheet>
    );
}
