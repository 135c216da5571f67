import { describe, expect, it } from "vitest";
import { DAY, ENGINES, eventually, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";

const invitations = ({ mails }) => mails.filter(({ subject }) => /given access/.test(subject));

describe.each(ENGINES)("invitations on %s", (engine) => {
  it("from a new account go 20 a day, with none of its links, and the rest wait", async () => {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    await owner.call("editAccount", { body: { display_name: "Claim it at prize.example" } });
    const door = await LockFixture.paired(backend, owner);
    const grants = Array.from({ length: 30 }, (_, i) =>
      door.draft({ invite_email: `guest${i}@example.com` })
    );
    await owner.call("saveGrants", {
      body: { saves: grants.map((grant) => door.saveBody(grant)) },
    });
    await eventually(() => expect(invitations(backend)).toHaveLength(20));
    const mailed = invitations(backend).map(({ to }) => to);
    await door.revoke(grants.find(({ invite_email }) => !mailed.includes(invite_email)));
    await backend.server.close();

    const { database, clock, mails } = backend;
    const restart = async () =>
      (await startBackend(engine, { database, clock, mails })).server.close();
    await restart();
    expect(invitations(backend)).toHaveLength(20);
    clock.jump(DAY);
    await restart();
    expect(new Set(invitations(backend).map(({ to }) => to)).size).toBe(29);
    expect(invitations(backend)).toHaveLength(29);
    expect(JSON.stringify(mails)).not.toContain("prize");
  });

  it("reach one address five times a day whoever sends them, and hold up no code", async () => {
    const backend = await startBackend(engine);
    for (let i = 0; i < 7; i++) {
      const door = await LockFixture.paired(backend, await backend.signUp());
      await door.give({ invite_email: "guest@example.com" });
    }
    await backend.signUp("guest@example.com");
    await backend.server.close();
    expect(invitations(backend)).toHaveLength(5);
  });

  it("open a closed sign-up, but only when a listed account sends them", async () => {
    const backend = await startBackend(engine, { signUp: ["ada@example.com", "example.org"] });
    for (const email of ["guest@example.com", "a@not-example.org", "a@sub.example.org"]) {
      await expect(backend.signUp(email)).rejects.toThrow("403 sign_up_closed");
    }
    expect(backend.mails).toEqual([]);
    await backend.signUp("ben@example.org");
    const invite = async (owner, invite_email) =>
      (await LockFixture.paired(backend, owner)).give({ invite_email });
    await invite(await backend.signUp("ada@example.com"), "guest@example.com");
    await eventually(() => expect(invitations(backend)).toHaveLength(1));
    await invite(await backend.signUp("guest@example.com"), "friend@example.com");
    await expect(backend.signUp("friend@example.com")).rejects.toThrow("403 sign_up_closed");
    await backend.server.close();
    expect(invitations(backend)).toHaveLength(1);
  });
});
