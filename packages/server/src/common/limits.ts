export const SIZE_LIMITS = {
  openBodyBytes: 16 * 1024,
  bodyBytes: 1024 * 1024,
  grantBatchBytes: 8 * 1024 * 1024,
  nesting: 16,
  listItems: 2000,
  socketMessageBytes: 32 * 1024,
} as const;

/** What may wait in this process for peers that are slow to read it. */
export const UNREAD_LIMITS = {
  socketBytes: 2 * 1024 * 1024,
  allSocketsBytes: 32 * 1024 * 1024,
  repliesOfAccountBytes: 32 * 1024 * 1024,
} as const;

/** In bytes as stored. Each is a little over the largest that a real lock and app can make. */
export const RECORD_LIMITS = {
  grant: 48 * 1024,
  receipt: 16 * 1024,
  deleteOrWipeFrame: 512,
  settingsFrame: 4096,
  wrappedKey: 192,
  waitingKeyFrames: 128 * 1024,
  unknownEntries: 256 * 1024,
  handover: 10 * 1024,
} as const;

export const ACCOUNT_LIMITS = {
  locks: 25_000,
  /** One owner's grants that name one app user, and have not ended. */
  grantsPerAppUser: 2500,
  /** An account may add the sum of these three. */
  bytesAtFirst: 50_000_000,
  bytesPerLock: 25_000,
  bytesPerDay: 500_000_000,
} as const;
