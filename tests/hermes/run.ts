// Pairs a lock, gives a PIN and revokes it on Hermes, the engine of the phone app. What that stored
// then goes to the real server from Node, so that each engine checks the other's cryptography.
import assert from "node:assert/strict";
import { World } from "../support/world";
import { bundleForHermes, runOnHermes, toBytecode } from "./engine";

const world = await World.create();
const phone = await world.phone();
phone.kill();
const file = await toBytecode(await bundleForHermes('import "./tests/hermes/story"'), {
  server: "http://locks.test",
  now: world.clock.now(),
  stored: [...phone.stored],
  secrets: [...phone.secrets],
});

const result = runOnHermes(file);
assert.deepEqual(result.given, { state: "active", opens: true });
assert.deepEqual(result.revoked, { state: "revoked", opens: false });
console.log(`ok: Hermes ${result.version} paired a lock, gave a PIN, restarted and revoked it`);

await world.settle(60_000);
phone.stored = new Map(result.stored);
await phone.launch();
await world.settle();
const tablet = await world.phone();
assert.equal(tablet.lock({ id: result.lock_id }).name, "Tür 🔑");
assert.equal(tablet.grant(result.grant_id).state, "revoked");
assert.deepEqual(
  (await tablet.logs()).map((event) => event.result),
  ["denied", "granted"]
);
await world.close();
console.log("ok: the server and another device accept what it stored");
