import { gunzipSync, gzipSync } from "node:zlib";
import { routes } from "@smartlock/domain";
import { expect, it } from "vitest";
import { busySite } from "./support/site";

it("compresses its replies, and unpacks no request", async () => {
  const { backend, users } = await busySite("sqlite");
  const { app } = backend.server;
  const { rawPayload } = await app.inject({
    url: "/api/changes?since=0",
    headers: { authorization: `Bearer ${users.owner.token}`, "accept-encoding": "gzip" },
  });
  const plain = await users.owner.call("changes", { query: { since: 0 } });
  expect(JSON.parse(gunzipSync(rawPayload))).toEqual(plain);

  const packed = await app.inject({
    method: "POST",
    url: `/api${routes.requestReset.path}`,
    headers: { "content-type": "application/json", "content-encoding": "gzip" },
    payload: gzipSync('{"email":"a@example.com"}'),
  });
  expect(packed.statusCode).toBe(400);
});
