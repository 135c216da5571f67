import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";
import { smtpMailer } from "../../src";

/** A real SMTP server on loopback. It awaits `before(stage)`, and refuses the stage if that throws. */
export async function startSmtp() {
  const answer = (stage, done, work = () => {}) =>
    Promise.resolve(stage)
      .then(smtp.before)
      .then(work)
      .then((result) => done(null, result), done);
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => answer("greeting", done),
    onAuth: ({ username, password }, _session, done) =>
      answer("sign-in", done, () => {
        if (password !== "p@ss word") throw new Error("Refused");
        return { user: username };
      }),
    onMailFrom: (_address, _session, done) => answer("sender", done),
    onRcptTo: (_address, _session, done) => answer("recipient", done),
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split("\r\n\r\n");
      const headers = head.replace(/\r\n\s+/g, " ").split("\r\n");
      const to = envelope.rcptTo.map(({ address }) => address);
      await answer("message", done, () => void smtp.received.push({ to, headers, body }));
    },
  });
  // A client that gives up resets its connection.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address();
  const smtp = {
    received: [],
    before: (_stage) => {},
    close: () => new Promise((resolve) => server.close(resolve)),
    mailerWith: (password, query = "") =>
      smtpMailer(
        `smtp://locks:${encodeURIComponent(password)}@127.0.0.1:${port}${query}`,
        "Locks <locks@example.com>"
      ),
  };
  onTestFinished(smtp.close);
  return smtp;
}
