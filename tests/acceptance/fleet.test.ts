import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

const units = (group: string, count: number) =>
  Array.from({ length: count }, (_, i) => ({ name: `Unit ${i + 1}`, group }));

test("among 200 doors: find one, give a cleaner a site, take it back, walk to the rest", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks([...units("North", 188), ...units("Harbour", 12)]);
  const harbour = locks.slice(188);
  for (const it of locks.slice(0, 188))
    demo.simulator().lock(it.hardware_id).set({ in_range: false });
  const opens = () => Promise.all(harbour.map((it) => demo.sim.keypad(it.hardware_id, "482915")));
  const app = await openSignedIn(demo);
  await app.role("button", "North, 188 locks").waitFor();

  const search = app.role("searchbox", "Search locks");
  for (const query of ["harbuor 11", harbour[10].hardware_id.toLowerCase()]) {
    await search.fill(query);
    await app.see(/1 lock (found|with a similar spelling)/);
    await app.role("button", /^Unit 11, Harbour/).waitFor();
  }
  await app.press("Clear search");
  await app.press("North, 188 locks");
  await app.page.reload();
  await app.press("Give access to Harbour");
  await app.fill("Name", "Cleo Marsh");
  await app.role("textbox", "PIN").fill("482915");
  await app.press("Give access to 12 locks");
  await app.see("Confirmed by 12 of 12 locks");
  expect(await opens()).toEqual(Array(12).fill(true));
  await app.press("Done");
  await search.fill("cleo");
  await app.see("12 locks found");
  await app.see("Cleo Marsh");
  await app.press("Clear search");

  const far = [harbour[1], harbour[9]];
  for (const it of far) await demo.sim.setLock(it.hardware_id, { in_range: false });
  await app.role("tab", /People/).click();
  await app.press(/^Cleo Marsh/);
  await app.press("Revoke all");
  await app.press("Revoke");
  await app.see("Confirmed by 10 of 12 locks");
  await app.page.goto("/");
  await app.role("button", "Harbour, 12 locks, 2 locks need attention").waitFor();
  expect(await app.accessProblems()).toEqual([]);

  await app.press("2 locks need attention");
  await expect.poll(() => app.text(/^Unit \d+$/).allTextContents()).toEqual(["Unit 2", "Unit 10"]);
  expect(await app.text("Needs a visit").count()).toBe(2);
  expect(await opens()).toEqual(harbour.map((it) => far.includes(it)));
  expect(await app.accessProblems()).toEqual([]);

  for (const it of far) await demo.sim.setLock(it.hardware_id, { in_range: true });
  await app.role("heading", "Access not ended yet").waitFor({ state: "hidden" });
  expect(await opens()).toEqual(Array(12).fill(false));
});
