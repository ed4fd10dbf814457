import { useTranslation } from 'react-i18next';
import { getPathLengthM } from '../../geo/sphere';
import { useFormatter } from '../../providers/runtime';
import type { VertexEdit, VertexEditorState } from '../../services/planner/vertexEditor';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { styles } from './style';

export function EditorTotals({
    editor,
    onEdit,
}: {
    editor: VertexEditorState;
    onEdit(edit: VertexEdit): void;
}) {
    const { t } = useTranslation();
    const distance = useFormatter().formatDistance(getPathLengthM(editor.vertices), {
        isPrecise: true,
    });
    return (
        <Row>
            <Row
                fill
                accessible
                role="status"
                aria-label={`${t('figure.distance')} ${distance.text}`}
                style={styles.total}
            >
                <AppText variant="largeFigure">{distance.value}</AppText>
                <AppText variant="label" color="secondaryText">
                    {distance.unit}
                </AppText>
            </Row>
            <IconButton
                variant="tonal"
                icon="undo"
                label={t('common.undo')}
                disabled={editor.undoStack.length === 0}
                onPress={() => onEdit({ type: 'undo' })}
            />
            <IconButton
                variant="tonalDanger"
                icon="trash-can-outline"
                label={t('common.clear')}
                disabled={editor.vertices.length === 0}
                onPress={() => onEdit({ type: 'clear' })}
            />
        </Row>
    );
}
