import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../../backup/backupFormat';
import { formatNumber } from '../../localization/formatNumber';
import { t } from '../../localization/i18n';

// Rounds up, so that a size just over the limit is not shown as equal to it.
function formatMegabytes(byteCount) {
  return formatNumber(Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10);
}

function describeInvalidValue([section, typeName, recordIndex]) {
  if (section === 'preferences') {
    return t('backup.problem.invalid.preferences');
  }
  if (typeName === undefined) {
    return t('backup.problem.invalid.structure');
  }
  const list = t(`backup.recordTypes.${typeName}`);
  return recordIndex === undefined
    ? t('backup.problem.invalid.list', { list })
    : t('backup.problem.invalid.record', { list, position: formatNumber(recordIndex + 1) });
}

/** Returns the cause of a `problem` from readBackupFile as a sentence for the user. */
export function describeProblem({ kind, path, size, detail }) {
  switch (kind) {
    case 'invalid':
      return describeInvalidValue(path);
    case 'tooLarge':
      return t('backup.problem.tooLarge.cause', {
        size: formatMegabytes(size),
        limit: formatMegabytes(MAX_BACKUP_BYTES),
      });
    default:
      return t(`backup.problem.${kind}.cause`, { detail });
  }
}
