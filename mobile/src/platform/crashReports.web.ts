// Crashlytics has no web version. Errors go to the browser's console and no further.
export function reportError(error: unknown): void {
  console.error(error);
}

export function setCrashAccount(_accountId: string | null): void {}

export function startCrashReports(): void {}
