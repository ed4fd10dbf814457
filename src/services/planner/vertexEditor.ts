import { interpolatePosition } from '../../geo/mercator';
import type { LatLon } from '../../geo/sphere';

export interface VertexEditorState {
    vertices: LatLon[];
    undoStack: LatLon[][];
}

export type VertexEdit =
    | { type: 'append'; position: LatLon }
    /** Inserts the midpoint of the leg that starts at vertex `index`. */
    | { type: 'insertMidpoint'; index: number }
    | { type: 'delete'; index: number }
    /** Starts one undo step for all the `move` edits of a drag. */
    | { type: 'startDrag' }
    | { type: 'move'; index: number; position: LatLon }
    | { type: 'clear' }
    | { type: 'undo' };

export const EMPTY_EDITOR: VertexEditorState = { vertices: [], undoStack: [] };

export function applyVertexEdit(state: VertexEditorState, edit: VertexEdit): VertexEditorState {
    const { vertices, undoStack } = state;
    const commitVertices = (edited: LatLon[]) => ({
        vertices: edited,
        undoStack: [...undoStack, vertices],
    });
    switch (edit.type) {
        case 'append':
            return commitVertices([...vertices, edit.position]);
        case 'insertMidpoint': {
            const midpoint = interpolatePosition(
                vertices[edit.index],
                vertices[edit.index + 1],
                0.5,
            );
            return commitVertices([
                ...vertices.slice(0, edit.index + 1),
                midpoint,
                ...vertices.slice(edit.index + 1),
            ]);
        }
        case 'delete':
            return commitVertices(vertices.filter((_vertex, index) => index !== edit.index));
        case 'startDrag':
            return commitVertices(vertices);
        case 'move':
            return {
                undoStack,
                vertices: vertices.map((vertex, index) =>
                    index === edit.index ? edit.position : vertex,
                ),
            };
        case 'clear':
            return commitVertices([]);
        case 'undo':
            return { vertices: undoStack.at(-1) ?? vertices, undoStack: undoStack.slice(0, -1) };
    }
}
