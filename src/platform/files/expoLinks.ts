import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import {
    clearSharedPayloads,
    getResolvedSharedPayloadsAsync,
    getSharedPayloads,
} from 'expo-sharing';
import { Share } from 'react-native';
import type { IncomingContent, InputFile, Links } from '../../ports/files';

const FILE_URL = /^(content|file):/i;
const SHARE_URL_PREFIX = 'tarnway://expo-sharing';

function toInputFile(
    uri: string,
    name?: string | null,
    sizeBytes: number | null = null,
): InputFile {
    const file = new File(uri);
    return {
        name: name ?? file.name,
        sizeBytes: sizeBytes ?? (file.size || null),
        readBytes: async () => file.bytes(),
    };
}

async function readSharedFiles(): Promise<InputFile[]> {
    // Resolving a shared web address would fetch it.
    if (!getSharedPayloads().every((payload) => FILE_URL.test(payload.value))) return [];
    const payloads = await getResolvedSharedPayloadsAsync();
    return payloads.map((payload) =>
        toInputFile(payload.contentUri ?? payload.value, payload.originalName, payload.contentSize),
    );
}

async function deliverUrl(
    url: string,
    onContent: (content: IncomingContent) => Promise<void>,
): Promise<void> {
    // The native side keeps the URL, so the reload for Arabic would deliver it again.
    Linking.clearInitialURL();
    if (url.startsWith(SHARE_URL_PREFIX)) {
        await onContent({ type: 'files', files: await readSharedFiles() });
        clearSharedPayloads();
    } else if (FILE_URL.test(url)) {
        await onContent({ type: 'files', files: [toInputFile(url)] });
    } else {
        await onContent({ type: 'link', url });
    }
}

export const expoLinks: Links = {
    async openUrl(url) {
        await Linking.openURL(url);
    },

    async shareText(message) {
        await Share.share({ message });
    },

    subscribeToIncoming(onContent) {
        const launchUrl = Linking.getLinkingURL();
        if (launchUrl) void deliverUrl(launchUrl, onContent);
        const subscription = Linking.addEventListener('url', ({ url }) =>
            deliverUrl(url, onContent),
        );
        return () => subscription.remove();
    },
};
