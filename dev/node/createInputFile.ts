import type { InputFile } from '../../src/ports/files';

export function createInputFile(content: string | Uint8Array, name = 'input'): InputFile {
    const bytes = new Uint8Array(Buffer.from(content));
    return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
