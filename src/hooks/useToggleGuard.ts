import { useDebouncedCallback } from 'use-debounce';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores the second tap of a double tap, which would undo the first. */
export function useToggleGuard(toggleState: () => void): () => void {
    return useDebouncedCallback(() => void toggleState(), DOUBLE_TAP_INTERVAL_MS, {
        leading: true,
        trailing: false,
    });
}
