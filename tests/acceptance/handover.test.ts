import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test("a site is handed over at once, after a stop for the network, and its PINs go on working", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const units = [1, 2, 3].map((n) => ({ name: `Unit ${n}`, group: "Harbour" }));
  const locks = await owner.pairLocks(units);
  await owner.givePin([locks[2].id], "Dana", "482915");
  await demo.device("bea@example.com");
  const ann = await openSignedIn(demo, { size: "small" });

  await ann.role("checkbox", "Select").click();
  await ann.press("Select all in Harbour");
  await ann.press("Transfer");
  const send = async (email: string) => {
    await ann.fill("Recipient’s e-mail", email);
    await ann.press("Send request");
    await ann
      .role("dialog", /^Transfer/)
      .getByRole("button", { name: "Transfer" })
      .click();
  };
  await ann.fill("Recipient’s e-mail", "nobody@example.com");
  await ann.press("Send request");
  await ann.see("That address has no account yet.");

  let allowed = 1;
  await ann.page.route("**/transfers", (route) =>
    allowed-- > 0 ? route.continue() : route.abort()
  );
  await send("bea@example.com");
  await ann.see("Stopped at Unit 2.");
  await ann.see("1 of 3 already offered");
  expect(await ann.accessProblems()).toEqual([]);
  allowed = Infinity;
  await send("bea@example.com");
  await ann.see("3 locks are yours until bea@example.com accepts.");

  const bea = await openSignedIn(demo, { email: "bea@example.com" });
  await bea.see("Unit 1, Unit 2 and Unit 3");
  expect(await bea.accessProblems()).toEqual([]);
  await bea.press("Accept 3 locks");
  await bea.role("button", /^Ungrouped, 3 locks/).waitFor();
  // Harbour is still there, empty.
  await ann.see("No locks yet. Add your first lock.");
  expect(await demo.sim.keypad(locks[2].hardware_id, "482915")).toBe(true);
});
