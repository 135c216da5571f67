export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const KEPT = 10_000;

/** Takes the server's mail, in place of an SMTP server. */
export class Mailbox {
  private readonly mails: Mail[] = [];

  readonly send = async ({ to, subject, text }: Mail): Promise<void> => {
    if (this.mails.push({ to, subject, text }) > KEPT) this.mails.shift();
  };

  /** Newest first. Without an address, everyone's. */
  inbox(to?: string): Mail[] {
    const address = to?.trim().toLowerCase();
    return this.mails.filter((mail) => !address || mail.to.toLowerCase() === address).reverse();
  }
}
