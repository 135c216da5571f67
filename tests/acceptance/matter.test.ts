import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test(
  "a Matter lock is added in the simulator, paired in the app, and takes a PIN",
  { timeout: 240_000 },
  async () => {
    const demo = await openDemo();
    const app = await openSignedIn(demo);
    const sim = await app.context.newPage();
    await sim.goto("/sim");
    await sim.getByRole("button", { name: "Add a Matter lock" }).click();
    const door = sim.getByRole("article", { name: "Matter lock 1" });
    const pairingCode = await door.getByText(/^\d{4}-\d{3}-\d{4}$/).innerText({ timeout: 90_000 });
    expect(await sim.getByText("No locks yet").isVisible()).toBe(false);
    const setupCode = await sim.locator("#setup-code").innerText();

    await app.page.bringToFront();
    await app.press("Add lock");
    await app.press("A Matter lock");
    await app.fill("Setup code", pairingCode);
    await app.press("Link hub");
    await app.see("A hub's setup code has 32 letters and digits");
    await app.screenshot("matter-link-hub");
    await app.fill("Setup code", setupCode.toLowerCase());
    await app.press("Link hub");
    await app.fill("Pairing code", "3497-011-2333");
    await app.press("Find lock");
    await app.see("This pairing code has a mistake in it");
    await app.press(/Where is the code/);
    await app.see("Turn On Pairing Mode");
    expect(await app.accessProblems()).toEqual([]);
    await app.screenshot("matter-code");
    await app.fill("Pairing code", pairingCode);
    await app.press("Find lock");
    await app.fill("Name", "Flat 1");
    await app.press("Pair lock");
    await app.see("It may not be certified for Matter");

    await app.press("Add person");
    await app.fill("Name", "Ana");
    await app.role("textbox", "PIN").fill("482915");
    expect(await app.text(/NFC|Fingerprint/).count()).toBe(0);
    await app.role("radio", "Once").click();
    await app.see("One-time access is not possible at Flat 1.");
    await app.screenshot("matter-editor");
    await app.role("radio", "Always").click();
    await app.press("Save");
    await app.see("Active");
    await app.see("Opens through the hub");
    await app.screenshot("matter-lock");

    await demo.restart();
    await sim.bringToFront();
    await sim.reload();
    await door.getByText("PIN, then #").waitFor();
    await door.getByRole("button", { name: "4" }).pressSequentially("482915#");
    await door.getByText("Accepted").waitFor();
    await app.page.bringToFront();
    await app.role("tab", /Logs/).click();
    await app.see("Flat 1 · PIN");
    await app.role("tab", /Settings/).click();
    await app.see("Keep it running.");
    await app.screenshot("matter-settings");
  }
);
