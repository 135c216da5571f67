import { Refusal } from "@smartlock/domain";
import { backupDatabase, consoleMailer, smtpMailer } from "@smartlock/server";
import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import { claimData } from "../folderLock";
import { causeOf, note } from "../output/terminal";
import { listen, openServer, shutDown, type Running } from "./listen";
import { readDatabase, readMail, readSignUp, readTrustProxy } from "./settings";

interface ServeOptions {
  port: number;
  host: string;
  data: string;
}

export async function serve({ port, host, data }: ServeOptions): Promise<Running> {
  const database = readDatabase(process.env, data);
  const mail = readMail(process.env);
  const trustProxy = readTrustProxy(process.env);
  const signUp = readSignUp(process.env);
  const release = "sqlite" in database ? claimData(data) : null;
  const mailer = mail ? smtpMailer(mail.url, mail.from) : consoleMailer;
  const server = await openServer({ database, mailer, trustProxy, signUp });
  async function close(): Promise<void> {
    await shutDown(server);
    release?.();
  }

  try {
    const url = `http://${isIPv6(host) ? `[${host}]` : host}:${await listen(server, host, port)}`;
    if (server.createdDatabase) {
      const place = "sqlite" in database ? `in ${resolve(data)}` : "at DATABASE_URL";
      note(
        `Created an empty database ${place}. If you already have one, check --data and DATABASE_URL.`
      );
    }
    if (!mail) note("SMTP_URL is not set, so mail is printed here and not sent.");
    return { url, greeting: `Smart Lock Manager is at ${url}`, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export async function backUp(data: string, file: string): Promise<void> {
  await backupDatabase(readDatabase(process.env, data), file).catch((error: unknown) => {
    throw new Refusal("backup", causeOf(error));
  });
}
