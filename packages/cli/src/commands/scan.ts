import { foldName, Refusal } from "@smartlock/domain";
import type { Advert } from "@smartlock/protocol";
import type { Run } from "../device/run";
import { advertFormat } from "../output/lockFormat";

export function requireRadio({ state }: Run): void {
  if (state().radio !== "unsupported") return;
  throw new Refusal(
    "no_bluetooth",
    "Bluetooth is off. Set SMARTLOCK_RADIO to a simulator's URL, such as http://127.0.0.1:8787/sim."
  );
}

export function scanFor(kind: Advert["kind"]): (run: Run) => Promise<void> {
  return async (run) => {
    requireRadio(run);
    const found = [...run.state().nearby.values()]
      .filter((advert) => advert.kind === kind && advert.setup)
      .sort((a, b) => b.rssi - a.rssi);
    await run.print.list(advertFormat, found, `No ${kind} in setup mode is in range.`);
  };
}

/** A typed hardware ID as the device in range spells it. */
export function advertisedId({ state }: Run, typed: string): string {
  const { nearby } = state();
  if (nearby.has(typed)) return typed;
  return [...nearby.keys()].find((id) => foldName(id) === foldName(typed)) ?? typed;
}
