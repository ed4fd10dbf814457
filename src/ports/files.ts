import type { Unsubscribe } from './subscription';

export interface InputFile {
    name: string;
    /** Null when the sending app does not report it. */
    sizeBytes: number | null;
    readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
    name: string;
    type: 'gpx' | 'zip';
    content: string | Uint8Array;
}

export interface Files {
    /** Resolves to an empty list when the user cancels. */
    pickFiles(options: { multiple: boolean }): Promise<InputFile[]>;
    shareFile(file: OutputFile): Promise<void>;
    readSampleHike(): Promise<Uint8Array>;
}

export type IncomingContent = { type: 'link'; url: string } | { type: 'files'; files: InputFile[] };

export interface Links {
    openUrl(url: string): Promise<void>;
    shareText(message: string): Promise<void>;
    /**
     * Reports links, "Open with" files and shares, including the one that launched the app.
     * Files stay readable until the promise returned by `onContent` settles.
     */
    subscribeToIncoming(onContent: (content: IncomingContent) => Promise<void>): Unsubscribe;
}
