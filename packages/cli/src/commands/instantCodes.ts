import type { DoorOffer, PassDraft, GrantView, InstantChoice } from "@smartlock/client";
import { describeInstantOffer, Refusal, type ScheduleDraft } from "@smartlock/domain";
import type { Run } from "../device/run";
import { note } from "../output/terminal";
import type { GrantOptions } from "./grantOptions";

/** The offer, after a note of its times, which may not be those asked for. */
function accepted({ state }: Run, lockId: string, { offer, reason }: InstantChoice): DoorOffer {
  const { name, time_zone } = state().locks.get(lockId)!;
  if (!offer) {
    const message = `No instant code for ${name}. ${reason} "--pin auto" gives a PIN that works once it reaches the lock.`;
    throw new Refusal("no_instant_code", message);
  }
  note(`Instant code for ${name}: ${describeInstantOffer(offer, time_zone)}`);
  return offer;
}

/** Codes for the doors that cannot be reached or, if all can be, for the first. */
export async function reserveCodes(
  run: Run,
  lockIds: string[],
  schedule: ScheduleDraft
): Promise<PassDraft["seeds"]> {
  const { instant } = run.client;
  await run.sync(lockIds);
  const unreachable = lockIds.filter((id) => run.state().locks.get(id)?.unlock.via === null);
  const doors = unreachable.length > 0 ? unreachable : lockIds.slice(0, 1);
  return instant.reserve(doors.map((id) => accepted(run, id, instant.offer(id, schedule))));
}

/** Returns the id of the grant that takes its place. */
export async function replaceByCode(
  run: Run,
  grant: GrantView,
  options: GrantOptions
): Promise<string> {
  if (Object.keys(options).some((name) => name !== "pin")) {
    throw new Refusal(
      "invalid",
      'Make the other changes first, then run this with only "--pin instant".'
    );
  }
  await run.sync([grant.lock_id]);
  const choice = run.client.instant.offerFor(grant.id);
  if (!choice) {
    const message = "Only a PIN that waits for a door out of reach can become an instant code.";
    throw new Refusal("no_instant_code", message);
  }
  const [id] = await run.client.instant.replace({
    [grant.id]: accepted(run, grant.lock_id, choice),
  });
  return id!;
}

/** Returns the ids, each replaced by that of its code if it got one. One failure stops no other. */
export async function replaceWaitingPins(run: Run, grantIds: string[]): Promise<string[]> {
  const { grants, instant } = run.client;
  const ids = [...grantIds];
  // One at a time, since each code that is taken changes what an entrance can offer next.
  for (const [index, id] of grantIds.entries()) {
    const choice = instant.offerFor(id);
    if (!choice) continue;
    const { lock_id, holder_name } = grants.find(id)!;
    note(
      choice.offer ? `For ${holder_name}:` : `No instant code for ${holder_name}. ${choice.reason}`
    );
    if (!choice.offer) continue;
    try {
      ids[index] = (await instant.replace({ [id]: accepted(run, lock_id, choice) }))[0]!;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      note(error.message);
    }
  }
  return ids;
}
