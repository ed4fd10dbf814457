interface TileRequest {
    url: string;
    /** The validator of a stored copy, for a conditional request. */
    etag: string | null;
}

export type TileResponse =
    | { status: 'image'; bytes: Uint8Array; etag: string | null; maxAgeS: number | null }
    | { status: 'notModified'; maxAgeS: number | null }
    /** The provider has no tile at this address. */
    | { status: 'absent' }
    /** HTTP 401 or 403, or the provider's own block marker. */
    | { status: 'refused' }
    | { status: 'throttled'; retryAfterS: number | null }
    | { status: 'serverError' }
    /** No complete response: no connection, a cut connection or a timeout. */
    | { status: 'networkError' };

export interface TileSource {
    fetchTile(request: TileRequest): Promise<TileResponse>;
}

/** A `tileKey` has the form `<style>/<z>/<x>/<y>`. */
export interface TileFiles {
    /** The map reads a tile from `<baseUrl>/<tileKey>`. */
    baseUrl: string;
    /** Atomic: a reader never sees a partial file. */
    writeTile(tileKey: string, bytes: Uint8Array): Promise<void>;
    /** Ignores files that do not exist. */
    deleteTiles(tileKeys: string[]): Promise<void>;
    getFreeBytes(): Promise<number>;
}
