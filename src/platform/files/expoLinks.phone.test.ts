import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { expoLinks } from './expoLinks';

jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ name: uri.split('/').at(-1), size: 0 })),
}));

beforeEach(() => Sharing.getSharedPayloads.mockReturnValue([]));

function launchWithUrl(url) {
    Linking.getLinkingURL.mockReturnValue(url);
    return new Promise((resolve) =>
        expoLinks.subscribeToIncoming(async (content) => resolve(content)),
    );
}

test('the launch link is delivered and cleared, so that a reload does not repeat it', async () => {
    expect(await launchWithUrl('geo:45,14')).toEqual({ type: 'link', url: 'geo:45,14' });
    expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
});

test('"Open with" delivers a file', async () => {
    expect(await launchWithUrl('content://downloads/hike.gpx')).toMatchObject({
        files: [{ name: 'hike.gpx', sizeBytes: null }],
    });
});

test('a share delivers its files under their original names', async () => {
    const payload = { value: 'content://mail/17', shareType: 'text' };
    Sharing.getSharedPayloads.mockReturnValue([payload]);
    Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
        { ...payload, contentUri: 'file:/cache/1', originalName: 'Tour.gpx', contentSize: 99 },
    ]);
    expect(await launchWithUrl('tarnway://expo-sharing')).toMatchObject({
        files: [{ name: 'Tour.gpx', sizeBytes: 99 }],
    });
});

test('a shared web address is never resolved, which would fetch it', async () => {
    Sharing.getSharedPayloads.mockReturnValue([
        { value: 'https://example.org/hike.gpx', shareType: 'url' },
    ]);
    expect(await launchWithUrl('tarnway://expo-sharing')).toEqual({ type: 'files', files: [] });
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
    const activateApp = () => AppState.addEventListener.mock.lastCall[1]('active');

    test('a share that launches the app is delivered once, although it has no URL', async () => {
        Linking.getLinkingURL.mockReturnValue(null);
        Sharing.getSharedPayloads.mockReturnValue([{ value: 'content://mail/17' }]);
        Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([{ value: 'content://mail/17' }]);
        const onContent = jest.fn();
        expoLinks.subscribeToIncoming(onContent);
        activateApp();
        await new Promise((resolve) => setTimeout(resolve));
        expect(onContent.mock.calls).toMatchObject([[{ files: [{ name: '17' }] }]]);
    });

    test('a link that starts a new activity in a living runtime is delivered', async () => {
        const content = launchWithUrl(null);
        Linking.getLinkingURL.mockReturnValue('geo:45,14');
        activateApp();
        expect(await content).toEqual({ type: 'link', url: 'geo:45,14' });
    });
}
