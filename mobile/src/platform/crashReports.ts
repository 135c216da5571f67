import type * as Firebase from "@react-native-firebase/crashlytics";
import { BUILD } from "@/constants/app";

declare const HermesInternal:
  | {
      enablePromiseRejectionTracker?(options: {
        allRejections: boolean;
        onUnhandled(id: number, error: unknown): void;
      }): void;
    }
  | undefined;

let reporter: { sdk: typeof Firebase; crashlytics: Firebase.Crashlytics } | null = null;

/** The kind of error and where it was thrown. Its message may quote a PIN, name or address. */
function anonymise(error: unknown): Error {
  const original = error instanceof Error ? error : new Error();
  const kind = /^[A-Za-z]{0,40}Error$/.test(original.name) ? original.name : "Error";
  const frames = (original.stack ?? "")
    .replace(`: ${original.message}`, "")
    .split("\n")
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...frames].join("\n") });
}

/** A failure to report is dropped: there is nobody left to tell. */
function sendIgnoringFailure(send: (firebase: NonNullable<typeof reporter>) => unknown): void {
  Promise.resolve()
    .then(() => reporter && send(reporter))
    .catch(() => {});
}

export function reportError(error: unknown): void {
  if (__DEV__) console.error(error);
  sendIgnoringFailure(({ sdk, crashlytics }) => sdk.recordError(crashlytics, anonymise(error)));
}

export function setCrashAccount(accountId: string | null): void {
  sendIgnoringFailure(({ sdk, crashlytics }) => sdk.setUserId(crashlytics, accountId ?? ""));
}

export function startCrashReports(): void {
  if (!BUILD.crashReports || __DEV__) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import in a build without Firebase
    const sdk: typeof Firebase = require("@react-native-firebase/crashlytics");
    reporter = { sdk, crashlytics: sdk.getCrashlytics() };
  } catch {
    return;
  }
  // The handler that Crashlytics has just installed sends messages too, so they are stripped first.
  const sendFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => sendFatal(anonymise(error), fatal));
  if (typeof HermesInternal === "undefined") return;
  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError(error),
  });
}
