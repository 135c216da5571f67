import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { ENGINES, startBackend } from "./support/backend";
import { LockFixture } from "./support/lockFixture";
import { busySite } from "./support/site";

describe.each(ENGINES)("a recorded signature on %s", (engine) => {
  it("holds for its own route, record, body and session, and for five minutes", async () => {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const [door, other] = [
      await LockFixture.paired(backend, owner),
      await LockFixture.paired(backend, owner),
    ];
    const tablet = await backend.nobody.call("signIn", { body: owner.credentials });
    const thief = backend.caller(owner.token);
    const recorded = (name, request) => ({ ...request, headers: owner.signatureOf(name, request) });
    const retry = recorded("retryDelivery", { id: door.id });
    const edit = recorded("editLock", { id: door.id, body: door.editBody() });

    expect([
      await thief.outcome("forgetLock", retry),
      await thief.outcome("retryDelivery", { ...retry, id: other.id }),
      await thief.outcome("editLock", { ...edit, body: { ...edit.body, removing: true } }),
      await backend.caller(tablet.token).outcome("retryDelivery", retry),
    ]).toEqual(Array(4).fill("403 bad_signature"));

    backend.clock.jump(300_000);
    expect(await thief.outcome("retryDelivery", retry)).toBe("ok");
    backend.clock.jump(1);
    expect(await thief.outcome("retryDelivery", retry)).toBe("403 signature_expired");
  });

  it("cannot undo a later change", async () => {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const first = { body: { display_name: "First" } };
    const recorded = { ...first, headers: owner.signatureOf("editAccount", first) };
    await owner.call("editAccount", recorded);
    await owner.call("editAccount", { body: { display_name: "Second" } });
    expect(await backend.caller(owner.token).outcome("editAccount", recorded)).toMatch(/^429/);
    expect((await owner.call("getAccount")).display_name).toBe("Second");
    expect((await owner.call("editAccount", first)).display_name).toBe("First");
  });

  it("cannot stop a helper who has been asked again", async () => {
    const { backend, users, requests } = await busySite(engine, { rateLimits: {} });
    const { owner, helper } = users;
    const { stopHelping, saveHelper } = requests;
    const recorded = { ...stopHelping, headers: helper.signatureOf("stopHelping", stopHelping) };
    await helper.call("stopHelping", recorded);
    await owner.call("saveHelper", {
      body: { ...saveHelper.body, id: randomUUID(), ended_by: null },
    });
    expect(await backend.caller(helper.token).outcome("stopHelping", recorded)).toMatch(/^429/);
  });
});
