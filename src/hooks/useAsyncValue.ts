import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Runs the memoized `loadValue`, and again when it or `revision` changes. The previous value stays
 * during a reload. A rejection goes to the error screen.
 */
export function useAsyncValue<Value>(
    loadValue: () => Promise<Value>,
    revision?: unknown,
): Value | undefined {
    const [value, setValue] = useState<Value>();
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
        let isCurrent = true;
        loadValue().then((loaded) => isCurrent && setValue(loaded), showBoundary);
        return () => {
            isCurrent = false;
        };
    }, [loadValue, revision, showBoundary]);
    return value;
}
