import { applyImport, openImport, planImport } from "@smartlock/client";
import { onTestFinished } from "vitest";
import { World } from "../support/world";

export { calendar, sample } from "../../packages/domain/test/readFile";

export const ownFile = (...rows) =>
  ["lock,group,name,contact,pin,from,to,weekly", ...rows].join("\n");

/** "new", or "(new)" for a row that is offered but not ticked. */
export const outcomes = ({ rows }) =>
  rows.map(({ outcome, ticked }) => (ticked === false ? `(${outcome})` : outcome));

export function importer(phone, defaults = {}) {
  const plan = (content, options = {}) =>
    phone.act(async (client) =>
      planImport(client, await openImport(client, Buffer.from(content)), {
        ...defaults,
        ...options,
      })
    );
  /** Imports the ticked rows. `grants` are those that it made, each with its PIN. */
  async function apply(content, options = {}) {
    const planned = await plan(content, options);
    const { made } = await phone.act((client) => applyImport(client, planned));
    const grants = made.map((id) => ({ ...phone.grant(id), pin: phone.client.grants.pinOf(id) }));
    return { ...planned, grants };
  }
  return { plan, apply };
}

/** An owner with these locks, each a name or a name with what else pairing takes, in March 2029. */
export async function importScene(...wanted) {
  const world = await World.create({ start: "2029-03-01T09:00:00Z" });
  onTestFinished(() => world.close());
  const owner = await world.phone();
  const locks = [];
  for (const [name, request] of wanted.map((lock) => [lock].flat())) {
    locks.push(await owner.pair(name, { time_zone: "Europe/Berlin", ...request }));
  }
  return { world, owner, locks, ...importer(owner, { lock: locks[0].id, update: true }) };
}
