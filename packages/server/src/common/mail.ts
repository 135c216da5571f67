import { systemClock, withDeadline } from "@smartlock/protocol";
import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A person waits on the sign-in screen, and nodemailer's own limits run to minutes. */
const SMTP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const settings = new URL(url);
  for (const name of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!settings.searchParams.has(name)) settings.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(settings.href);
  // Those limits start again at each of a mail's steps, and the app waits 30 s for them all.
  const wholeMailMs = 2 * Number(settings.searchParams.get("socketTimeout"));
  const late = (): Error => new Error(`The SMTP server took over ${wholeMailMs} ms`);
  return {
    async send({ to, subject, text }) {
      const sending = transport.sendMail({ from, to: { name: "", address: to }, subject, text });
      await withDeadline(systemClock, wholeMailMs, sending, late);
    },
  };
}

export const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}\n`);
  },
};
