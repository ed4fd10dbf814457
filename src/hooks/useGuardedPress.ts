import { useRef } from 'react';

/**
 * Returns a press handler that ignores presses while the promise from the previous call of
 * `onPress` is pending, so that a double tap acts once.
 */
export function useGuardedPress(onPress: () => unknown): () => Promise<void> {
    const isPendingRef = useRef(false);
    return async () => {
        if (isPendingRef.current) return;
        isPendingRef.current = true;
        try {
            await onPress();
        } finally {
            isPendingRef.current = false;
        }
    };
}
