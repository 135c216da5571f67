import { describe, expect, it } from "vitest";
import { ENGINES } from "./support/backend";
import { busySite } from "./support/site";

describe.each(ENGINES)("deleting an account on %s", (engine) => {
  it("waits for its locks to go, and then leaves nothing of it in any table", async () => {
    const { backend, users, door, group, gateway } = await busySite(engine);
    const { owner, previousOwner, recipient } = users;
    const request = { body: { secret: owner.credentials.secret } };
    await owner.call("editAccount", { body: { display_name: "Ada Quill" } });
    expect(await owner.outcome("deleteAccount", request)).toBe("409 owns_locks");

    await owner.call("forgetLock", { id: door.id });
    await owner.call("deleteAccount", request);
    expect(await owner.outcome("listLocks", {})).toMatch(/^401/);
    const stored = JSON.stringify(await backend.dump());
    const traces = [owner.email, "Ada Quill", "Tablet", group.id, gateway.body.token_hash];
    for (const trace of [...traces, owner.keys.public_key, owner.keys.account_key_enc]) {
      expect(stored).not.toContain(`"${trace}"`);
    }
    for (const other of [previousOwner, recipient]) {
      const { transfers } = await other.call("changes", { query: { since: 0, epoch: "another" } });
      expect(transfers).toHaveLength(1);
    }
  });
});
