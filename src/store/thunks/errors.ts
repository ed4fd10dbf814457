import { RateLimitError } from '../../ports/RateLimitError';
import { MAX_BACKUP_BYTES } from '../../services/backup/BackupArchive';
import { BackupError } from '../../services/backup/backupFormat';
import { CancellationError } from '../../services/LongTask';
import { createThunk } from '../createThunk';
import { showToast } from '../uiSlice';

const DISK_FULL_MESSAGE = /disk is full|ENOSPC|enough space|no space/i;

export const showError = createThunk(async ({ dispatch, services }, error: unknown) => {
    if (error instanceof CancellationError) return;
    const { t, formatter } = services.localizer;
    const message =
        error instanceof BackupError
            ? t(`backup.error.${error.reason}`, {
                  limit: formatter.formatBytes(MAX_BACKUP_BYTES).text,
              })
            : t(DISK_FULL_MESSAGE.test(String(error)) ? 'error.diskFull' : 'error.actionFailed');
    dispatch(showToast({ message }));
});

export type LookupErrorKey = 'error.rateLimited' | 'error.noConnection';

/** The message key for a failed weather or elevation request. */
export function getLookupErrorKey(error: unknown): LookupErrorKey {
    return error instanceof RateLimitError ? 'error.rateLimited' : 'error.noConnection';
}
