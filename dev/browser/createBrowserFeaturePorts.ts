import { createHttpTileSource } from '../../src/platform/http/createHttpTileSource';
import { createOpenMeteoSources } from '../../src/platform/http/createOpenMeteoSources';
import { systemClock } from '../../src/platform/systemClock';
import type { FeaturePorts } from '../../src/ports';
import { STAND_IN_SERVER_PORT, toStandInUrl } from '../server/standInAddress';
import { createSimulatedCompass } from '../standIns/simulatedCompass';
import { createSimulatedNetwork } from '../standIns/simulatedDevice';
import type { SimulatedPhone } from '../standIns/SimulatedPhone';
import { browserFiles } from './browserFiles';
import { browserTileFiles } from './browserTileFiles';

/** The real HTTP clients talk to the stand-in server, which answers for every provider. */
export function createBrowserFeaturePorts(phone: SimulatedPhone): FeaturePorts {
    const serverUrl =
        localStorage.getItem('standInServerUrl') ?? `http://127.0.0.1:${STAND_IN_SERVER_PORT}`;
    const tileSource = createHttpTileSource();
    const { elevationSource, weatherSource } = createOpenMeteoSources({
        baseUrl: serverUrl,
        clock: systemClock,
    });
    const requireConnection = async () => {
        if (!phone.state.isOnline) throw new Error('Flight mode is on');
    };

    return {
        compass: createSimulatedCompass(phone),
        network: createSimulatedNetwork(phone),
        files: browserFiles,
        tileFiles: browserTileFiles,
        tileSource: {
            fetchTile: async ({ url, etag }) =>
                phone.state.isOnline
                    ? tileSource.fetchTile({ url: toStandInUrl(serverUrl, url), etag })
                    : { status: 'networkError' },
        },
        elevationSource: {
            fetchElevations: (positions) =>
                requireConnection().then(() => elevationSource.fetchElevations(positions)),
        },
        weatherSource: {
            fetchForecast: (location) =>
                requireConnection().then(() => weatherSource.fetchForecast(location)),
        },
        links: {
            openUrl: async (url) => phone.updateState({ outgoingText: url }),
            shareText: async (message) => phone.updateState({ outgoingText: message }),
            subscribeToIncoming(onContent) {
                const { launchUrl } = phone.state;
                phone.updateState({ launchUrl: null });
                if (launchUrl) void onContent({ type: 'link', url: launchUrl });
                phone.events.on('incomingContent', onContent);
                return () => phone.events.off('incomingContent', onContent);
            },
        },
    };
}
