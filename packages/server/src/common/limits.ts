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
