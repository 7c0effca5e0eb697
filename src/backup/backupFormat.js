export const BACKUP_FORMAT = 'understory-backup';

/** Raise it when an older release would refuse or drop something that a new file holds. */
export const BACKUP_VERSION = 1;

// Decimal megabytes, as the file managers of both platforms show them.
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_BYTES = 50 * BYTES_PER_MEGABYTE;
