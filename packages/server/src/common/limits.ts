import { DAY_MS, MINUTE_MS } from "@smartlock/domain";

const MB = 1_000_000;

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
} as const;

/** Of unfinished requests, and again of unread replies. One stolen token cannot use up its account's. */
export const TRANSIT_LIMITS = {
  sessionBytes: 24 * 1024 * 1024,
  accountBytes: 48 * 1024 * 1024,
} as const;

/** In bytes as stored. Each is a little over the largest that a real lock and app can make. */
export const RECORD_LIMITS = {
  grant: 48 * 1024,
  receipt: 16 * 1024,
  deleteOrWipeFrame: 512,
  wipeReceipt: 256,
  settingsFrame: 4096,
  wrappedKey: 192,
  waitingKeyFrames: 128 * 1024,
  unknownEntries: 256 * 1024,
  handover: 10 * 1024,
} as const;

export const ACCOUNT_LIMITS = {
  locks: 25_000,
  sessions: 100,
  /** In each process. */
  socketsPerSession: 4,
  /** One owner's grants that name one app user, and have not ended. */
  grantsPerAppUser: 2500,
  /** Current ones, each counted once for every group. */
  helpers: 500,
  /** The doors of one owner that a helper is shown at a time. */
  roundStops: 1000,
  bytesAtFirst: 5 * MB,
  /** Room that an account leaves unused does not pile up beyond this. */
  bytesSavedUp: 1000 * MB,
} as const;

/**
 * The room that an account gains with age, stage by stage. Locks can be invented and time cannot, so
 * nothing else adds any. The stages fit the largest import, setting up the largest fleet, and its use.
 */
export const ROOM_GROWTH = [
  { forMs: 30 * MINUTE_MS, bytesPerMs: (5 * MB) / MINUTE_MS },
  { forMs: 7 * DAY_MS, bytesPerMs: (100 * MB) / DAY_MS },
  { forMs: Infinity, bytesPerMs: (700 * MB) / DAY_MS },
] as const;
