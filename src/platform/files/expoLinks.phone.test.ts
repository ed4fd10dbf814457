import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { expoLinks } from './expoLinks';

jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ name: uri.split('/').at(-1), size: 0 })),
}));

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
