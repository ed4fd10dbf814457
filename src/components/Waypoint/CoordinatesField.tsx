import { useTranslation } from 'react-i18next';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { CoordinateProblem } from '../../services/waypoints/parseCoordinates';
import { TextField } from '../Form/TextField';

interface Props {
    value: string;
    problem: CoordinateProblem | null;
    onChangeText(text: string): void;
    onSubmitEditing?(): void;
}

const EXAMPLES = {
    decimal: isolateLeftToRight('45.45891,\u00A014.01385'),
    sexagesimal: isolateLeftToRight('45°27\'32"N\u00A014°00\'50"E'),
};
const MAX_INPUT_LENGTH = 120;

export function CoordinatesField({ problem, ...inputProps }: Props) {
    const { t } = useTranslation();
    const hint = t('coordinates.hint', EXAMPLES);
    return (
        <TextField
            {...inputProps}
            isCode
            label={t('coordinates.label')}
            maxLength={MAX_INPUT_LENGTH}
            hint={hint}
            error={problem ? `${t(`coordinates.problem.${problem}`)} ${hint}` : undefined}
        />
    );
}
