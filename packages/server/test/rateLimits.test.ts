import { expect, it } from "vitest";
import { bytes32, ENGINES, startBackend } from "./support/backend";

it.runIf(ENGINES.includes("postgres"))("counts wrong passwords across processes", async () => {
  const rateLimits = { wrongSecrets: 2 };
  const first = await startBackend("postgres", { rateLimits });
  const second = await startBackend("postgres", { rateLimits, database: first.database });
  const body = { ...(await first.signUp()).credentials, secret: bytes32() };
  const outcomes = [];
  for (const { nobody } of [first, second, first])
    outcomes.push(await nobody.outcome("signIn", { body }));
  expect(outcomes).toEqual(["403 wrong_password", "403 wrong_password", "429 rate_limited"]);
  expect(String((await first.dump()).rate_limits)).not.toContain(body.email);
});
