import { routes } from "@smartlock/domain";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ENGINES, eventually, startBackend } from "./support/backend";
import { busySiteCopies } from "./support/site";

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.uuid(),
  fc.base64String(),
  fc.constantFrom(undefined, null, "", "a\0b", "\ud800", "'; --", "%", "x".repeat(3000)),
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, true, [], {})
);

function pathsIn(value, path = []) {
  const members = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return members.flatMap(([key, member]) => [[...path, key], ...pathsIn(member, [...path, key])]);
}

const asText = (value) => String(typeof value === "string" ? value : JSON.stringify(value));
const inUrl = (value) => encodeURIComponent(asText(value).toWellFormed());

describe.each(ENGINES)("bad input on %s", (engine) => {
  const copyOfSite = busySiteCopies(engine);

  it.each(Object.keys(routes))(
    "gets no 500 from %s, and a refusal stores nothing",
    async (name) => {
      const { backend, users, requests } = await copyOfSite();
      const valid = { ...requests[name], query: { extra: 1, ...requests[name].query } };
      const change = fc.tuple(fc.constantFrom(...pathsIn(valid)), awkward);
      // Accepted saves mail their invitations in the background.
      let before = await backend.dump("invites");
      const property = fc.asyncProperty(change, async ([path, value]) => {
        const request = set(structuredClone(valid), path, value);
        const query = Object.entries(Object(request.query)).map(
          ([k, v]) => `${inUrl(k)}=${inUrl(v)}`
        );
        const { status } = await users.owner.attempt(name, {
          id: inUrl(request.id),
          query: query.join("&"),
          body: JSON.stringify(request.body),
          headers: { "content-type": "application/json" },
        });
        expect(status).toBeLessThan(500);
        const after = await backend.dump("invites");
        if (status !== 200) expect(after).toEqual(before);
        before = after;
      });
      await fc.assert(property, { seed: 7, numRuns: routes[name].body ? 40 : 10 });
    }
  );

  it("closes a socket that sends nonsense, and stores nothing", async () => {
    const { backend, users } = await copyOfSite();
    const before = await backend.dump();
    const hello = fc.record({ type: fc.constantFrom("phone", "gateway"), token: awkward });
    const text = fc.oneof(fc.string(), fc.json(), hello.map(asText));
    const property = fc.asyncProperty(text, async (nonsense) => {
      for (const socket of [
        backend.openSocket(),
        await backend.connect("phone", users.owner.token),
      ]) {
        socket.sendText(nonsense);
        await eventually(() => expect([1008, 4401, 4404]).toContain(socket.closedWith));
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
    expect(await backend.dump()).toEqual(before);
  });
});

it.each([
  ["too large", "x".repeat(1024 * 1024 + 1), 413, "too large"],
  ["nested too deeply", "[".repeat(200_000) + "]".repeat(200_000), 400, "16 levels"],
  ["too long a list", JSON.stringify(Array(2001).fill(0)), 400, "2000 items"],
  ["not JSON", "{", 400, "JSON"],
  ["aimed at a prototype", '{"__proto__":{"a":1}}', 400, "JSON"],
  ["short of a field", '{"name":"Site 1"}', 400, "id is not valid"],
])("names the cause when a body is %s", async (_, body, status, cause) => {
  const user = await (await startBackend("sqlite")).signUp();
  const headers = { "content-type": "application/json" };
  expect(await user.attempt("saveGroup", { body, headers })).toMatchObject({
    status,
    data: { message: expect.stringContaining(cause) },
  });
});
