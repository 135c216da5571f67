import { expect, onTestFinished, test } from "vitest";
import { readSignUp } from "../../packages/cli/src/hosting/settings";
import { startTestDemo } from "../acceptance/harnessDemo";
import { quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

test("an app user blocks an owner, unblocks them, and leaves their door", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const { email, pairLock } = await demo.device();
  await pairLock("Porch");
  await demo.device("gus@example.com");
  const owner = await quickTerminal(demo.url).signIn(email);
  await owner.json("grants add Porch --name Gus --ble gus@example.com");
  expect(await owner.refusal("access leave Porch")).toContain("You own Porch");

  const gus = await quickTerminal(demo.url).signIn("gus@example.com");
  expect(await gus.json("access block porch")).toMatchObject([{ name: email }]);
  expect(await gus.json("locks list")).toEqual([]);
  expect(await gus.refusal("access unblock nobody")).toContain("access blocked");
  await gus.json("access unblock", email.toUpperCase());
  expect(await gus.json("access blocked")).toEqual([]);
  expect(await gus.json("access leave Porch")).toMatchObject({ left: true });
  expect(await gus.json("locks list")).toEqual([]);
}, 180_000);

test("SIGN_UP is read as people type it", () => {
  expect(readSignUp({ SIGN_UP: " " })).toBeUndefined();
  expect(
    readSignUp({ SIGN_UP: " Ada@Example.com; @example.org,*@example.net b.example, " })
  ).toEqual(["ada@example.com", "example.org", "example.net", "b.example"]);
  expect(() => readSignUp({ SIGN_UP: "closed" })).toThrow("SIGN_UP must list");
});
