import type { Track } from '../../model/track';
import type { Waypoint } from '../../model/waypoint';
import type { InputFile } from '../../ports/files';
import { type BackupArchive, openBackupArchive } from '../../services/backup/BackupArchive';
import { BackupError } from '../../services/backup/backupFormat';
import { createThunk } from '../createThunk';
import { closeSheet, openSheet } from '../uiSlice';
import { completeOnboarding } from './onboarding';

/** Rejects only for a backup of a newer version, which has a message of its own. */
async function openIfBackup(file: InputFile): Promise<BackupArchive | null> {
    try {
        return await openBackupArchive(file);
    } catch (error) {
        if (error instanceof BackupError && error.reason === 'newer') throw error;
        return null;
    }
}

export const importFiles = createThunk(async ({ dispatch, services }, files: InputFile[]) => {
    const { operations, importer, waypoints } = services;
    const summary = await operations.runOperation('import', (task) =>
        importer.importFiles(files, task),
    );
    const mayBeBackup = files.length === 1 && summary.failures[0]?.reason === 'notGpx';
    const archive = mayBeBackup && (await openIfBackup(files[0]));
    if (archive) {
        dispatch(openSheet({ type: 'restore', archive }));
        return;
    }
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
