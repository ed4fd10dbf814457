import { Directory, File, Paths } from 'expo-file-system';
import type { TileFiles } from '../../ports/tiles';

export function createExpoTileFiles(): TileFiles {
    // Resolved at each launch, because iOS moves the document directory between app versions.
    const tileDirectory = new Directory(Paths.document, 'tiles');
    return {
        baseUrl: tileDirectory.uri.replace(/\/$/, ''),

        async writeTile(tileKey, bytes) {
            const temporaryFile = new File(tileDirectory, `${tileKey}.partial`);
            temporaryFile.create({ intermediates: true, overwrite: true });
            temporaryFile.write(bytes);
            await temporaryFile.move(new File(tileDirectory, tileKey), { overwrite: true });
        },

        async deleteTiles(tileKeys) {
            for (const tileKey of tileKeys) {
                const file = new File(tileDirectory, tileKey);
                if (file.exists) file.delete();
            }
        },

        getFreeBytes: async () => Paths.availableDiskSpace,
    };
}
