/** `blocked` means that the system shows no further prompt; only its settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
