/** SQLite's codes, the last two for a quota or file size limit, and then PostgreSQL's. */
const DISK_FULL_CODES = ["SQLITE_FULL", "SQLITE_IOERR_WRITE", "SQLITE_IOERR_SHMSIZE", "53100"];

export function isDiskFull({ code = "" }: { code?: string }): boolean {
  return DISK_FULL_CODES.includes(code);
}
