import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import sampleHikeAsset from '../../../assets/sample/zbevnica.gpx';
import type { Files } from '../../ports/files';

const FILE_TYPES = {
    gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
    zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const expoFiles: Files = {
    async pickFiles({ multiple }) {
        // No type filter: providers label GPX inconsistently and would grey out valid files.
        const { assets } = await getDocumentAsync({ multiple, type: '*/*' });
        return (assets ?? []).map(({ name, size, uri }) => ({
            name,
            sizeBytes: size ?? null,
            readBytes: async () => new File(uri).bytes(),
        }));
    },

    async shareFile({ name, type, content }) {
        // The receiving app may read after `shareAsync` resolves, so the next export cleans up.
        const exportDirectory = new Directory(Paths.cache, 'exports');
        if (exportDirectory.exists) exportDirectory.delete();
        const file = new File(exportDirectory, name);
        file.create({ intermediates: true });
        file.write(content);
        await shareAsync(file.uri, FILE_TYPES[type]);
    },

    async readSampleHike() {
        const asset = await Asset.fromModule(sampleHikeAsset).downloadAsync();
        return new File(asset.localUri ?? asset.uri).bytes();
    },
};
