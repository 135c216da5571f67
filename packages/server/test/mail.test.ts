import { expect, it } from "vitest";
import { bytes32, eventually, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";
import { startSmtp } from "./support/smtp";

function subjectOf({ headers }) {
  const raw = headers.find((line) => line.startsWith("Subject: ")).slice(9);
  const words = [...raw.matchAll(/=\?UTF-8\?([QB])\?(.*?)\?=/g)].map(([, encoding, word]) =>
    encoding === "B"
      ? Buffer.from(word, "base64").toString()
      : decodeURIComponent(word.replaceAll("_", " ").replaceAll("=", "%"))
  );
  return words.length > 0 ? words.join("") : raw;
}

it.each(["Zoë 🔑 שלום", '"><b>Ada</b>, eve@example.com', "Ada\r\nBcc: eve@example.com"])(
  "keeps the name %j out of an invitation's headers",
  async (name) => {
    const { received, mailerWith } = await startSmtp();
    const mails = [];
    const send = (mail) => (mails.push(mail), mailerWith("p@ss word").send(mail));
    const backend = await startBackend("sqlite", { mails, mailer: { send } });
    const owner = await backend.signUp();
    expect(subjectOf(received[0])).toContain(backend.codeFor(owner.email));
    const { display_name } = await owner.call("editAccount", { body: { display_name: name } });
    await (await LockFixture.paired(backend, owner)).give({ invite_email: "o'brien@example.com" });
    await eventually(() => expect(received).toHaveLength(2));
    expect(received[1].to).toEqual(["o'brien@example.com"]);
    expect(subjectOf(received[1])).toBe("You have been given access in Smart Lock Manager");
    expect(mails[1].text.includes(display_name)).toBe(!name.includes("@"));
    expect(mails[1].text).toContain(owner.email);
    expect(
      received[1].headers.filter((line) => /^(b?cc|content-type: text\/html)/i.test(line))
    ).toEqual([]);
  }
);

it("logs a refused SMTP sign-in without its password", async () => {
  const { mailerWith } = await startSmtp();
  const lines = [];
  const logger = { stream: { write: (line) => lines.push(line) } };
  const { nobody } = await startBackend("sqlite", { mailer: mailerWith("hunter22"), logger });
  const body = { email: "ada@example.com", secret: bytes32(), device_name: "Phone" };
  expect(await nobody.outcome("signIn", { body })).toBe("503 mail_failed");
  expect(lines.join("")).toContain("Refused");
  expect(lines.join("")).not.toContain("hunter22");
});
