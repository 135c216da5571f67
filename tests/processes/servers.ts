import { openDevice } from "@smartlock/cli";
import { randomUUID } from "node:crypto";
import pg from "pg";
import { onTestFinished } from "vitest";
import { PASSWORD } from "../acceptance/harnessDemo";
import { newFolder, printedCode, type Host } from "../cli/terminal";

const { TEST_DATABASE_URL } = process.env;
const EMAIL = "owner@example.com";

export const hasPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement: string) {
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** The settings for a PostgreSQL database of this test's own. */
export async function newPostgres() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return { DATABASE_URL: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href };
}

/** A new device of the owner's on a `serve` process, with a demo's simulator as its radio if given. */
export async function phoneOn(server: Host, world?: { url: string }, background = false) {
  const radio = world ? `${world.url}/sim` : null;
  const settings = { server: server.url, folder: newFolder(), radio };
  const { client, close } = await openDevice(settings, { background });
  onTestFinished(close);
  if ((await client.auth.signIn(EMAIL, PASSWORD)) === "code_sent") {
    await client.auth.signIn(EMAIL, PASSWORD, await printedCode(server, EMAIL));
  }
  await client.sync([]);
  return client;
}

export async function givePin(client, lock_id: string, holder_name: string) {
  const schedule = { from: null, to: null, weekly: [] };
  const pin = client.grants.generatePin([lock_id], { length: 8 });
  const draft = { holder_name, contact: null, pin, invite_email: null, schedule };
  const [id] = await client.grants.create([{ lock_id, draft }]);
  return { id, pin };
}
