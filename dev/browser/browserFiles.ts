import { Asset } from 'expo-asset';
import sampleHikeAsset from '../../assets/sample/zbevnica.gpx';
import type { Files, InputFile } from '../../src/ports/files';

function toInputFile(file: File): InputFile {
    return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
}

export const browserFiles: Files = {
    pickFiles: ({ multiple }) =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), {
                type: 'file',
                multiple,
            });
            input.onchange = input.oncancel = () =>
                resolve(Array.from(input.files ?? [], toInputFile));
            input.click();
        }),

    async shareFile({ name, content }) {
        const href = URL.createObjectURL(new Blob([content as BlobPart]));
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async readSampleHike() {
        const response = await fetch(Asset.fromModule(sampleHikeAsset).uri);
        return new Uint8Array(await response.arrayBuffer());
    },
};
