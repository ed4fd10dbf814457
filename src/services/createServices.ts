import type { FeaturePorts } from '../ports';
import { Database } from '../storage/Database';
import { TILE_DATABASE_FILE, TILE_MIGRATIONS } from '../storage/migrations';
import { RestoreService } from './backup/RestoreService';
import type { CoreServices } from './createCoreServices';
import { runIsolated } from './events';
import { ExportService } from './gpx/ExportService';
import { ImportService } from './gpx/ImportService';
import { GuidanceLauncher } from './guidance/GuidanceLauncher';
import { OperationQueue } from './OperationQueue';
import { RegionService } from './regions/RegionService';
import { TileDownloader } from './tiles/TileDownloader';
import { TileStore } from './tiles/TileStore';
import { TrackService } from './tracks/TrackService';
import { WaypointService } from './waypoints/WaypointService';
import { WeatherService } from './weather/WeatherService';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Adds what the screens need to the core, and resumes interrupted work. Call once per runtime. */
export async function createServices(core: CoreServices, ports: FeaturePorts) {
    const context = { ...core, ...ports };
    const { hike, events, device, network } = context;
    const tileIndex = await Database.open(
        await core.openSqlite(TILE_DATABASE_FILE),
        TILE_MIGRATIONS,
    );
    const tileStore = new TileStore(context, tileIndex);
    const tileDownloader = new TileDownloader(context, tileStore);
    const regions = new RegionService(context, tileStore, tileDownloader);
    const tracks = new TrackService(context, hike);

    await runIsolated(events, () => tracks.purgeAbandonedTracks());
    await regions.loadRegions();
    network.subscribeToConnectivity((isOnline) => {
        if (isOnline) regions.continueDownloads();
    });
    device.subscribeToVisibility((isVisible) => {
        if (isVisible) regions.continueDownloads();
        void runIsolated(events, () =>
            isVisible
                ? hike.reattachToSystem({ isLaunch: false })
                : hike.locationController.syncUpdates(),
        );
    });
    await runIsolated(events, () => hike.reattachToSystem({ isLaunch: true }));

    return {
        ...context,
        tracks,
        regions,
        tileStore,
        tileDownloader,
        operations: new OperationQueue(events),
        waypoints: new WaypointService(context, hike),
        guidanceLauncher: new GuidanceLauncher(context, hike),
        importer: new ImportService(context),
        exporter: new ExportService(context),
        restorer: new RestoreService(context, hike, regions),
        weather: new WeatherService(context),
    };
}
