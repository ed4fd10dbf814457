import type { OfflineRegion } from '../../model/region';
import type { Track } from '../../model/track';
import type { Waypoint } from '../../model/waypoint';
import type { InputFile } from '../../ports/files';
import type { BackupArchive } from '../../services/backup/BackupArchive';
import { createBackup } from '../../services/backup/createBackup';
import type { RestoreMode } from '../../services/backup/RestoreService';
import { syncLayoutDirection } from '../../services/settings/syncLayoutDirection';
import { createThunk } from '../createThunk';
import { closeSheet, openSheet } from '../uiSlice';
import { completeOnboarding } from './settings';

export const importFiles = createThunk(async ({ dispatch, services }, files: InputFile[]) => {
    const { operations, importer, waypoints } = services;
    const summary = await operations.runOperation('import', (task) =>
        importer.importFiles(files, task),
    );
    if (summary.tracks + summary.waypoints > 0)
        await dispatch(completeOnboarding({ withSample: false }));
    dispatch(openSheet({ type: 'importSummary', summary }));
    // A failure needs no message here: a waypoint's sheet repeats the lookup and reports it.
    waypoints.fillMissingElevations(summary.waypointIds).catch(() => undefined);
});

export const pickAndImportFiles = createThunk(async ({ dispatch, services }) => {
    dispatch(closeSheet());
    const files = await services.files.pickFiles({ multiple: true });
    if (files.length > 0) await dispatch(importFiles(files));
});

export const exportTrack = createThunk(async ({ services }, track: Track) => {
    const { operations, exporter, files } = services;
    await files.shareFile(
        await operations.runOperation('export', (task) => exporter.exportTrack(track, task)),
    );
});

export const exportWaypoints = createThunk(async ({ services }, waypoints: Waypoint[]) => {
    const { operations, exporter, files } = services;
    await files.shareFile(
        await operations.runOperation('export', (task) =>
            exporter.exportWaypoints(waypoints, task),
        ),
    );
});

export const shareBackup = createThunk(async ({ services }) => {
    await services.files.shareFile(
        await services.operations.runOperation('backup', (task) => createBackup(services, task)),
    );
});

export const restoreBackup = createThunk(
    async ({ dispatch, services }, archive: BackupArchive, mode: RestoreMode) => {
        const { operations, restorer } = services;
        const summary = await operations.runOperation('restore', (task) =>
            restorer.restoreArchive(archive, mode, task),
        );

        await dispatch(completeOnboarding({ withSample: false }));
        dispatch(openSheet({ type: 'restoreSummary', summary }));
    },
);

/** The reload that a restored language may need waits until the summary has been read. */
export const finishRestore = createThunk(
    async ({ dispatch, services }, regionsToDownload: OfflineRegion[]) => {
        dispatch(closeSheet());
        for (const { id } of regionsToDownload) await services.regions.resumeRegion(id);
        await syncLayoutDirection(services);
    },
);
