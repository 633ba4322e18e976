// Stored books and backups carry the same version. MIGRATIONS[n] turns version n + 1 into n + 2.
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** `reason` is `newer`, `damaged`, or for a file also `not_ours`, `cut_short` or `too_large`. */
export class UnreadableBooks extends Error {
  constructor(reason, cause) {
    super(`The books cannot be read: ${reason}`, { cause });
    this.reason = reason;
  }
}

export function migrate({ version, books }) {
  if (version > FORMAT_VERSION) throw new UnreadableBooks('newer');
  if (!Number.isInteger(version) || version < 1 || !books) throw new UnreadableBooks('damaged');
  return MIGRATIONS.slice(version - 1).reduce((older, step) => step(older), books);
}
