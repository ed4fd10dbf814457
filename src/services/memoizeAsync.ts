/** Shares one result between all callers. A rejection is not cached, so the next call retries. */
export function memoizeAsync<Result>(create: () => Promise<Result>): () => Promise<Result> {
    let pendingResult: Promise<Result> | null = null;
    return () => {
        pendingResult ??= create().catch((error: unknown) => {
            pendingResult = null;
            throw error;
        });
        return pendingResult;
    };
}
