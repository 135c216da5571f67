import { expect, test } from "vitest";
import { openSignedIn } from "./harness";
import { house } from "./house";
import { answer, beginPerson, card, save } from "./pinsScreens";

test("an edit at one door reaches the others, and names one that has not heard", async () => {
  const { demo, owner, locks, openedBy } = await house();
  await owner.givePin([locks[3].id], "Ann Lee", "591837");
  const [street, flat] = locks.map(({ hardware_id }) => demo.simulator().lock(hardware_id));
  const app = await openSignedIn(demo, { path: `/lock/${locks[1].id}` });

  await beginPerson(app, "Ann Lee");
  await app.role("switch", "PIN").click();
  await app.role("switch", "NFC").click();
  await app.press("Enrol at lock: tag");
  await app.see(/\d+ s left/);
  flat.tag("0400B1");
  await app.fill("Label of tag 1", "Blue fob");
  await save(app);
  await expect.poll(() => [street.tag("0400B1"), flat.tag("0400B1")]).toEqual([true, true]);

  street.set({ in_range: false });
  await app.press("Edit");
  await app.press("Remove Blue fob");
  await app.see("Saving takes Blue fob off 1 other lock too");
  await app.press("Save");
  await app.see("Confirmed by 1 of 2 locks");
  await app.see('the removed tag "Blue fob"');
  expect([street.tag("0400B1"), flat.tag("0400B1")]).toEqual([true, false]);
  street.set({ in_range: true });
  await app.see("Confirmed by 2 of 2 locks");
  expect(street.tag("0400B1")).toBe(false);
  await app.press("Close");

  await app.press("Edit");
  await app.role("switch", "PIN").click();
  const pin = await app.role("textbox", "PIN").inputValue();
  await save(app);
  await expect.poll(() => openedBy(pin)).toEqual(["Street door", "Flat 1"]);

  await app.press("Revoke");
  await app.see("Someone with the same name keeps their access: Ann Lee (Shed).");
  await answer(app, "Revoke access?", "Revoke");
  await card(app, "Ann Lee").waitFor({ state: "hidden" });
  await app.press("Back");
  await app.role("tab", /Logs/).click();
  await app.press("Person: Everyone");
  await app.role("radio", "Ann Lee").filter({ hasText: "Had Flat 1" }).click();
  const rowsOf = (name) => app.page.getByTestId("event").filter({ hasText: name, visible: true });
  await rowsOf("Ann Lee").first().waitFor();

  await app.role("tab", /People/).click();
  await app.press("No access now · 1");
  await app.press(/^Ann Lee Flat 1/);
  await app.press("Edit name, contact and note");
  await app.fill("Name", "Ann Ray");
  await app.press("Save");
  await app.press("Back");
  await app.role("tab", /Logs/).click();
  await rowsOf("Ann Ray").first().waitFor();
  expect(await rowsOf("Ann Lee").count()).toBe(0);
});

test("a lock that moves is given or taken only by the owner's choice, on any device", async () => {
  const { demo, owner, locks, openedBy } = await house();
  const { client } = owner;
  const groupId = client.store.getState().groups[0].id;
  const pass = {
    group_ids: [groupId],
    lock_ids: locks.slice(0, 3).map(({ id }) => id),
    schedule: { from: null, to: null, weekly: [] },
  };
  await client.people.give([
    { person: { name: "Cleo", pin: "482915" }, passes: [pass] },
    { person: { name: "Dev", pin: "591837" }, passes: [pass] },
  ]);
  await client.locks.move([locks[3].id], groupId);
  await client.sync();
  const app = await openSignedIn(demo);

  await app.press(/^1 lock needs attention/);
  await app.see("Cleo and Dev have House, but not yet Shed.");
  await app.press("Choose who");
  await app.role("checkbox", "Dev").click();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Add 1 person");
  await app.see("Confirmed by 1 of 1 lock");
  await app.press("Close");
  await app.see("Nothing needs attention");

  await app.page.goto(`/lock/${locks[1].id}/settings`);
  await app.press(/House/);
  await app.role("radio", "Ungrouped").click();
  await app.see("Loses Flat 1");
  await app.press("Take 2 people off");
  await app.see("Confirmed by 1 of 1 lock");
  expect(openedBy("482915")).toEqual(["Street door", "Flat 2", "Shed"]);
  expect(openedBy("591837")).toEqual(["Street door", "Flat 2"]);
});
