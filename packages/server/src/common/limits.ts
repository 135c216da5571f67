export const SIZE_LIMITS = {
  openBodyBytes: 16 * 1024,
  bodyBytes: 1024 * 1024,
  grantBatchBytes: 8 * 1024 * 1024,
  nesting: 16,
  listItems: 2000,
  socketMessageBytes: 32 * 1024,
} as const;
