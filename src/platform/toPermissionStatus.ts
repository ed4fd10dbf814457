import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../ports/permission';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
