/** The sample site's people. Each step passes over those whom an interrupted start has made. */
import {
  applyImport,
  openImport,
  peopleCalled,
  planImport,
  withEntrances,
  type Client,
  type LockView,
  type PassDraft,
  type PersonChanges,
  type PersonView,
} from "@smartlock/client";
import { DAY_MS, parseWeekly, toDoorTime, type ScheduleDraft } from "@smartlock/domain";
import { toUtf8 } from "@smartlock/protocol";
import type { Simulator } from "@smartlock/simulator";

const ALWAYS: ScheduleDraft = { from: null, to: null, weekly: [] };
/** The tag that the simulator's page presents. */
const FOB_UID = "04A2245B";

function lockCalled(client: Client, name: string): LockView {
  return [...client.store.getState().locks.values()].find((lock) => lock.name === name)!;
}

function personCalled(client: Client, name: string): PersonView | undefined {
  return peopleCalled(client.store.getState(), name)[0];
}

function passFor(client: Client, door: string, schedule = ALWAYS): PassDraft {
  const lock_ids = withEntrances(client.store.getState(), [lockCalled(client, door).id]);
  return { lock_ids, schedule };
}

async function letIn(
  client: Client,
  person: PersonChanges & { name: string },
  pass: PassDraft
): Promise<PersonView> {
  if (!personCalled(client, person.name)) await client.people.give([{ person, passes: [pass] }]);
  return personCalled(client, person.name)!;
}

async function importBookings(client: Client): Promise<void> {
  if (personCalled(client, "Sample guest")) return;
  const { time_zone } = lockCalled(client, "Front door");
  const day = (days: number): string =>
    toDoorTime(client.now() + days * DAY_MS, time_zone).slice(0, 10);
  const bookings = `Confirmation code,Guest name,Email,Listing,Check-in,Check-out
BK-20411,Sample guest,guest@example.com,Room 1,${day(-2)},${day(5)}
BK-20456,Second guest,second.guest@example.com,Room 2,${day(7)},${day(10)}
BK-20502,Sample guest,guest@example.com,Room 1,${day(30)},${day(33)}`;
  const file = await openImport(client, toUtf8(bookings));
  await applyImport(client, await planImport(client, file));
}

async function hireCleaner(client: Client, simulator: Simulator): Promise<void> {
  const { id: lockId, group_id, hardware_id } = lockCalled(client, "Front door");
  const house = [...client.store.getState().locks.values()].filter(
    (lock) => lock.group_id === group_id
  );
  const cleaner = await letIn(
    client,
    { name: "Sample cleaner", contact: "cleaner@example.com" },
    {
      lock_ids: house.map(({ id }) => id),
      group_ids: [group_id!],
      schedule: { ...ALWAYS, weekly: parseWeekly("Mon-Fri 09:00-15:00") },
    }
  );
  if (cleaner.credentials.length > 0) return;
  const fob = await client.grants.enrol(lockId, "nfc", "Blue fob", {
    person_id: cleaner.id,
    onReady: () => simulator.lock(hardware_id).tag(FOB_UID),
  });
  await client.people.edit(cleaner.id, { add_credentials: [fob] });
}

export async function letPeopleIn(client: Client, simulator: Simulator): Promise<void> {
  await importBookings(client);
  await hireCleaner(client, simulator);
  const tenant = { name: "Sample tenant", contact: "tenant@example.com" };
  await letIn(client, tenant, passFor(client, "Unit 1"));
  await letIn(client, { name: "Former tenant" }, passFor(client, "Unit 2"));
  const behind = { name: "Late payer", note: "Paused until the rent is paid" };
  await client.people.pause([(await letIn(client, behind, passFor(client, "Unit 3"))).id]);
  const oneVisit = passFor(client, "Room 2", { ...ALWAYS, once: true });
  await letIn(client, { name: "Sample plumber" }, oneVisit);
  await client.sync();
}

/** With Unit 2 out of range, the revocation has to wait, and the new tenant needs an instant code. */
export async function changeTenant(client: Client, simulator: Simulator): Promise<void> {
  const unit = lockCalled(client, "Unit 2");
  simulator.lock(unit.hardware_id).set({ in_range: false });
  await client.people.revoke([personCalled(client, "Former tenant")!.id]);
  if (!personCalled(client, "New tenant")) {
    const seeds = await client.instant.reserve([client.instant.offer(unit.id, ALWAYS).offer!]);
    const tenant = { name: "New tenant", contact: "new.tenant@example.com" };
    await letIn(client, tenant, { ...passFor(client, "Unit 2"), seeds });
  }
  await client.sync([lockCalled(client, "Gate").id]);
}
