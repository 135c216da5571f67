import { parseWeekly } from "@smartlock/domain";
import { expect, test } from "vitest";
import { openSignedIn } from "./harness";
import { house } from "./house";
import { answer, beginPerson, card, save } from "./pinsScreens";

test("a guest gets the street door with their flat, and a second stay with the same PIN", async () => {
  const { demo, locks, openedBy } = await house();
  const app = await openSignedIn(demo, { path: `/lock/${locks[1].id}`, size: "small" });

  await beginPerson(app, "Ann Lee", "482915");
  const times = await app.text("Valid always.").boundingBox();
  expect(times.y + times.height).toBeLessThan((await app.role("button", "Save").boundingBox()).y);
  await app.screenshot("stays-editor");
  await app.role("radio", "Date range").click();
  await app.press("+1 week");
  await save(app);
  await expect.poll(() => openedBy("482915")).toEqual(["Street door", "Flat 1"]);

  await beginPerson(app, "ann");
  await app.press(/^Ann Lee/);
  await app.fill("Start date", "2090-03-01");
  await app.fill("End date", "2090-03-08");
  await app.screenshot("stays-second");
  await save(app);
  await app.see("and 1 more stay");
  expect(await card(app, "Ann Lee").count()).toBe(1);
  expect(await app.accessProblems()).toEqual([]);
  await app.screenshot("stays-card");

  await app.role("radio", /^Until /).click();
  await app.press("Revoke");
  await app.see(/Flat 1 and Street door/);
  await answer(app, "Revoke access?", "Revoke");
  await app.role("button", "Past access · 1").waitFor();
  await expect.poll(() => openedBy("482915")).toEqual([]);
  await app.see("Starts later");
});

test("limits follow a person to new doors, to a colleague, and through a revocation", async () => {
  const { demo, owner, locks, openedBy, passesOf } = await house();
  const weekly = parseWeekly("mon-sun 00:00-23:59");
  await owner.givePin([locks[3].id], "Cleo Marsh", "482915", {
    contact: "+44 7700 900123",
    schedule: { from: null, to: "2090-03-01T11:00", weekly },
  });
  await owner.givePin([locks[1].id], "C. Marsh", "591837", { contact: "0044 7700 900123" });
  const limited = { schedule_type: "weekly", valid_to: Date.parse("2090-03-01T11:00Z") };
  const app = await openSignedIn(demo, { path: "/people" });
  await app.see("2 doors are vacant");
  await app.screenshot("stays-people");

  await app.press(/^Cleo Marsh/);
  await app.press("Pause all");
  await app.press("Pause");
  await app.press("Close");
  await app.press("Add locks");
  await app.role("checkbox", "Flat 2").click();
  await app.see(/^Valid .* until Wed 1 Mar 2090, 11:00, like their other locks/);
  await app.press("Add 2 locks");
  await app.see("Confirmed by 2 of 2 locks");
  await app.press("Close");
  expect(openedBy("482915")).toEqual([]);
  await app.see(/Refused at .*Access is paused/);
  await app.press("Resume all");
  await app.press("Resume");
  await app.press("Close");

  await app.press("New PIN");
  const pin = await app.role("textbox", "PIN").inputValue();
  await app.press("Save");
  await app.see("Confirmed by 3 of 3 locks");
  await app.screenshot("stays-new-pin");
  expect(openedBy(pin)).toEqual(["Street door", "Flat 2", "Shed"]);
  await app.press("Share");
  await app.see(`Your access code for Flat 2, Shed and Street door: ${pin}.`);
  await answer(app, "Share", "Close");
  await app.press("Close");

  await app.press("Revoke all");
  await app.role("checkbox", "Also revoke C. Marsh").click();
  await app.screenshot("stays-revoke");
  await app.press("Revoke");
  await app.see("Confirmed by 4 of 4 locks");
  await app.press("Close");
  await app.press("Give access again");
  await app.screenshot("stays-again");
  await app.press("Give access to 3 locks");
  await app.press("Done");
  await app.press("Back");

  await app.press("Give access");
  await app.press("Same access as…");
  await app.press("Cleo Marsh");
  await app.fill("Name", "Dev Rao");
  await app.press("Give access to 3 locks");
  await app.see("Confirmed by 3 of 3 locks");
  await expect.poll(() => passesOf("Dev Rao")).toMatchObject([limited]);
  expect(await passesOf("Cleo Marsh")).toMatchObject([limited, { revoked: true }]);
});

test("selected people get a door, a later end and a revocation together, and nobody else does", async () => {
  const { demo, owner, locks, openedBy } = await house();
  const stay = { schedule: { from: null, to: "2090-03-01T11:00", weekly: [] } };
  const pins = { "Temp Ann": "482915", "Temp Bo": "591837", Cy: "730264" };
  for (const [name, pin] of Object.entries(pins))
    await owner.givePin([locks[1].id], name, pin, stay);
  const doorsOpened = () => Object.values(pins).map((pin) => openedBy(pin).length);
  const app = await openSignedIn(demo, { path: "/people" });
  await app.role("searchbox", "Search people").fill("temp");
  await app.role("button", /^Cy/).waitFor({ state: "hidden" });
  async function forAll(action: string) {
    await app.press("Select people");
    await app.press("Select all");
    await app.press(action);
  }

  await forAll("Add locks");
  await app.role("checkbox", "Shed").click();
  await app.press("Add 1 lock");
  await app.see("Confirmed by 1 of 1 lock");
  await app.press("Close");
  expect(doorsOpened()).toEqual([2, 2, 1]);

  await forAll("Extend");
  await app.press("+1 week");
  await app.press("Save");
  await app.see("Confirmed by 2 of 2 locks");
  await app.press("Close");
  await expect.poll(() => app.text("Until Wed 8 Mar 2090, 11:00").count()).toBe(2);

  await forAll("Revoke all");
  await app.see("Temp Ann and Temp Bo lose Flat 1 and Shed.");
  await app.press("Revoke");
  await app.see("Confirmed by 2 of 2 locks");
  expect(doorsOpened()).toEqual([0, 0, 1]);
});
