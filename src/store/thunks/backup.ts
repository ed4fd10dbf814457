import type { OfflineRegion } from '../../model/region';
import { type BackupArchive, openBackupArchive } from '../../services/backup/BackupArchive';
import { createBackup } from '../../services/backup/createBackup';
import type { RestoreMode } from '../../services/backup/RestoreService';
import { syncLayoutDirection } from '../../services/settings/syncLayoutDirection';
import { createThunk } from '../createThunk';
import { closeSheet, openSheet } from '../uiSlice';
import { completeOnboarding } from './onboarding';

export const shareBackup = createThunk(async ({ services }) => {
    await services.files.shareFile(
        await services.operations.runOperation('backup', (task) => createBackup(services, task)),
    );
});

export const pickBackup = createThunk(async ({ dispatch, services }) => {
    const [file] = await services.files.pickFiles({ multiple: false });
    if (file) dispatch(openSheet({ type: 'restore', archive: await openBackupArchive(file) }));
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
