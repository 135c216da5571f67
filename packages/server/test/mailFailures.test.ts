import { setTimeout as pause } from "node:timers/promises";
import { expect, it } from "vitest";
import { bytes32, eventually, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";
import { startSmtp } from "./support/smtp";

const STAGES = ["greeting", "sign-in", "sender", "recipient", "message"];
const IMPATIENT = "?greetingTimeout=400&socketTimeout=400";
const ADA = { email: "ada@example.com", secret: bytes32(), device_name: "Phone" };

const hang = () => new Promise(() => {});
const refuse = (responseCode) => Promise.reject(Object.assign(new Error("No"), { responseCode }));

async function setUp(query) {
  const smtp = await startSmtp();
  const mailer = smtp.mailerWith("p@ss word", query);
  const [mails, log] = [[], []];
  const send = (mail) => mailer.send(mail).then(() => void mails.push(mail));
  const logger = { level: "error", stream: { write: (line) => log.push(line) } };
  const backend = await startBackend("sqlite", { mails, mailer: { send }, logger });
  const signIn = (rest) => backend.nobody.outcome("signIn", { body: { ...ADA, ...rest } });
  return { smtp, backend, log, signIn };
}

it("says that a code was not mailed, whichever stage is refused, and logs the reason", async () => {
  const { smtp, log, signIn } = await setUp();
  for (const [index, refused] of STAGES.entries()) {
    smtp.before = (stage) => stage === refused && refuse(550 + index);
    expect(await signIn()).toBe("503 mail_failed");
    expect(log.at(-1)).toContain(`${550 + index} No`);
  }
  expect(smtp.received).toEqual([]);
  await smtp.close();
  expect(await signIn()).toBe("503 mail_failed");
  expect(log.at(-1)).toContain("ECONNREFUSED");
});

it.each(["greeting", "recipient", "message"])("gives up on a hang at the %s", async (hung) => {
  const { smtp, signIn } = await setUp(IMPATIENT);
  smtp.before = (stage) => stage === hung && hang();
  expect(await signIn()).toBe("503 mail_failed");
});

it("gives up on a server that is slow at every stage, though never silent for long", async () => {
  const { smtp, signIn } = await setUp(IMPATIENT);
  smtp.before = () => pause(250);
  expect(await signIn()).toBe("503 mail_failed");
});

it("still takes the code in the newest mail after a later one could not be sent", async () => {
  const { smtp, backend, signIn } = await setUp();
  expect(await signIn()).toBe("ok");
  smtp.before = () => refuse(421);
  expect(await signIn()).toBe("503 mail_failed");
  const keys = { public_key: bytes32(), account_key_enc: bytes32() };
  expect(await signIn({ code: backend.codeFor(ADA.email), keys })).toBe("ok");
});

it("saves a grant while its invitation hangs, and invites again after a refusal", async () => {
  const { smtp, backend, log } = await setUp();
  const door = await LockFixture.paired(backend, await backend.signUp());
  let release;
  const released = new Promise((resolve) => (release = resolve));
  smtp.before = () => released.then(() => refuse(421));
  await door.give({ invite_email: "bea@example.com" });
  expect(log).toEqual([]);
  release();
  await eventually(() => expect(log.join("")).toContain("An invitation could not be mailed"));

  smtp.before = () => {};
  await door.give({ invite_email: "bea@example.com" });
  await eventually(() => expect(smtp.received.at(-1).to).toEqual(["bea@example.com"]));
});
