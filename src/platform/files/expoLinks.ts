import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import {
    clearSharedPayloads,
    getResolvedSharedPayloadsAsync,
    getSharedPayloads,
} from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';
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
        await onContent({ type: 'files', files: await readSharedFiles().catch(() => []) });
        clearSharedPayloads();
    } else if (FILE_URL.test(url)) {
        await onContent({ type: 'files', files: [toInputFile(url)] });
        // iOS hands over a copy, which would otherwise stay and be backed up to iCloud.
        if (Platform.OS === 'ios' && url.includes('/Documents/Inbox/')) new File(url).delete();
    } else {
        await onContent({ type: 'link', url });
    }
}

function getLaunchUrl(): string | null {
    // expo-linking reads the launch intent before expo-sharing has given it a URL.
    const hasShare = Platform.OS === 'android' && getSharedPayloads().length > 0;
    return Linking.getLinkingURL() ?? (hasShare ? SHARE_URL_PREFIX : null);
}

export const expoLinks: Links = {
    async openUrl(url) {
        await Linking.openURL(url);
    },

    async shareText(message) {
        await Share.share({ message });
    },

    subscribeToIncoming(onContent) {
        const pendingUrls = new Set<string>();
        const deliverOnce = async (url: string | null) => {
            if (!url || pendingUrls.has(url)) return;
            pendingUrls.add(url);
            await deliverUrl(url, onContent).finally(() => pendingUrls.delete(url));
        };
        void deliverOnce(getLaunchUrl());
        const subscriptions = [
            Linking.addEventListener('url', ({ url }) => deliverOnce(url)),
            // A new Android activity in a runtime that is still alive sends no `url` event.
            AppState.addEventListener('change', (state) => {
                if (state === 'active' && Platform.OS === 'android')
                    void deliverOnce(getLaunchUrl());
            }),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
