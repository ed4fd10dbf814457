import { delMany, get, set } from 'idb-keyval';
import { addProtocol, AJAXError } from 'maplibre-gl';
import type { TileFiles } from '../../src/ports/tiles';

const PROTOCOL = 'tilefile';
const BASE_URL = `${PROTOCOL}://tiles`;

// Like `file://` on a phone, this protocol reads stored tiles and never touches the network.
addProtocol(PROTOCOL, async ({ url }) => {
    const bytes = await get<Uint8Array>(url.slice(BASE_URL.length + 1));
    if (!bytes) throw new AJAXError(404, 'Not Found', url, new Blob());
    return { data: bytes.buffer };
});

export const browserTileFiles: TileFiles = {
    baseUrl: BASE_URL,
    writeTile: set,
    deleteTiles: delMany,
    async getFreeBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
