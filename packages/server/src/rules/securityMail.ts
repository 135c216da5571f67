import type { Context } from "./context";

const NOTICES = {
  signIn: ["A new device signed in", "A device signed in to your account."],
  recovered: ["Your recovery key was used", "A device signed in with your recovery key."],
  reset: ["Your password was reset", "Your password and keys were replaced by a mailed code."],
  password: [
    "Your password was changed",
    "Your password was changed, and your other devices were signed out.",
  ],
  recoveryKey: [
    "You have a new recovery key",
    "A recovery key was created. Any earlier one has stopped working.",
  ],
  lostPhone: [
    "Your keys were replaced",
    "A lost phone was reported. Your password, recovery key and account key were replaced, and your other devices were signed out.",
  ],
} as const;
export type SecurityNotice = keyof typeof NOTICES;

/** Tells an account's owner of a change to who can get in. The change does not wait for the mail. */
export function mailSecurityNotice(
  context: Context,
  notice: SecurityNotice,
  email: string,
  deviceName: string
): void {
  const [subject, what] = NOTICES[notice];
  const text =
    `${what}\n\nDevice: ${deviceName}\nTime: ${new Date(context.clock.now()).toUTCString()}\n\n` +
    'If this was not you, open Smart Lock Manager and choose Settings, then "I lost a phone".';
  context.background.run(() =>
    context.mailer.send({ to: email, subject: `Smart Lock Manager: ${subject}`, text })
  );
}
