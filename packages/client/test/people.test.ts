import { describe, expect, it } from "vitest";
import { countStatuses, sortPeople } from "../src/select/people";
import { latestPasses, listPeople } from "../src/select/personViews";
import { searchPeople } from "../src/select/searchPeople";

const DAY = 86_400_000;
const NOW = 1000 * DAY;

function grant(person_id, holder_name, lock_id, rest = {}) {
  return {
    id: crypto.randomUUID(),
    ...{ person_id, holder_name, lock_id, contact: null, invite_email: null },
    ...{ revoked: false, past: false, valid_to: null, created_at: 1, changed_at: 1 },
    ...{ schedule_type: rest.valid_to ? "range" : "always", valid_from: null, weekly_windows: [] },
    ...{ methods: [], credentials: [] },
    state: rest.revoked ? "revoked" : rest.valid_to < NOW ? "expired" : "active",
    stamps: { holder: "1" },
    status: { kind: "active" },
    ...rest,
  };
}

function people(...grants) {
  const byLock = new Map();
  for (const one of grants) byLock.set(one.lock_id, [...(byLock.get(one.lock_id) ?? []), one]);
  return listPeople({
    account: null,
    people: new Map(),
    locks: new Map(),
    groups: [],
    grants: byLock,
  });
}

const names = (found) => found.map(({ name }) => name);

describe("the list of people", () => {
  it("keeps two people with one name apart, and joins one person's locks", () => {
    const listed = people(grant("a", "Sam", "1"), grant("b", "Sam", "1"), grant("a", "Sam", "2"));
    expect(listed.map(({ id, grants }) => [id, grants.length])).toEqual([
      ["a", 2],
      ["b", 1],
    ]);
  });

  it("lists Guest 2 before Guest 10", () => {
    const listed = people(grant("a", "Guest 10", "1"), grant("b", "guest 2", "1"));
    expect(names(listed)).toEqual(["guest 2", "Guest 10"]);
  });

  it("goes by the latest naming, and not by a revoked grant's name or account", () => {
    const old = { revoked: true, invite_email: "old@example.com", stamps: { holder: "9" } };
    const [person] = people(
      grant("a", "Ann Old", "1", old),
      grant("a", "Ann Lee", "2"),
      grant("a", "Ann Ray", "3", { stamps: { holder: "2" }, contact: "ann@example.com" })
    );
    expect(person).toMatchObject({
      name: "Ann Ray",
      contact: "ann@example.com",
      invite_email: null,
    });
  });

  it("puts a door that still opens before every other state", () => {
    const inState = (kind) => ({ status: { kind } });
    const listed = people(
      grant("a", "Ann", "1"),
      grant("b", "Bo", "1", inState("waiting")),
      grant("c", "Cy", "1", { ...inState("removed"), past: true }),
      grant("c", "Cy", "2", inState("still_opens"))
    );
    expect(names(sortPeople(listed, "attention"))).toEqual(["Cy", "Bo", "Ann"]);
    expect(countStatuses(listed[2].grants)).toEqual([
      ["still_opens", 1],
      ["removed", 1],
    ]);
  });

  it("does not count access that is over as ending soonest", () => {
    const listed = people(
      grant("a", "Ann", "1", { valid_to: 5 * DAY, past: true }),
      grant("b", "Bo", "1", { valid_to: 9000 * DAY }),
      grant("c", "Cy", "1", { valid_to: 2000 * DAY })
    );
    expect(names(sortPeople(listed, "ending"))).toEqual(["Cy", "Bo", "Ann"]);
  });
});

describe("searching people", () => {
  const locks = new Map([
    ["1", { id: "1", name: "Boiler room", group: "Block 2" }],
    ["2", { id: "2", name: "Shed 2", group: "Block 1" }],
  ]);
  const listed = people(
    grant("a", "José Álvarez", "1", { contact: "+49 170 555-0101" }),
    grant("b", "Marianne Cole", "2", { contact: "cole@example.com" }),
    grant("b", "Marianne Cole", "1", { past: true }),
    grant("c", "Guest 12", "2")
  );

  it.each([
    ["alvarez JOSE", ["José Álvarez"]],
    ["1705550101", ["José Álvarez"]],
    ["0049 170 555", ["José Álvarez"]],
    ["cole@", ["Marianne Cole"]],
    ["boiler", ["José Álvarez"]],
    ["block 2", ["José Álvarez"]],
    ["mariane", ["Marianne Cole"]],
    ["guest 13", []],
    ["(", []],
  ])("finds %s", (query, expected) => {
    expect(names(searchPeople(listed, locks, query))).toEqual(expected);
  });
});

describe("extending everywhere", () => {
  const doors = (...grants) =>
    latestPasses(people(...grants)[0])
      .flatMap((pass) => pass.lock_ids)
      .sort();
  const lastYear = grant("a", "Ann", "old flat", { valid_to: 10 * DAY, past: true });

  it("does not reopen the door of an earlier stay", () => {
    expect(doors(lastYear, grant("a", "Ann", "new flat", { valid_to: 2000 * DAY }))).toEqual([
      "new flat",
    ]);
  });

  it("revives only the stay that ended last", () => {
    const ended = (lock) => grant("a", "Ann", lock, { valid_to: 900 * DAY, past: true });
    expect(doors(lastYear, ended("gate"), ended("new flat"))).toEqual(["gate", "new flat"]);
  });

  it("offers nothing once the latest stay was revoked", () => {
    const revoked = grant("a", "Ann", "new flat", { revoked: true, changed_at: 500 * DAY });
    expect(doors(lastYear, revoked)).toEqual([]);
  });
});
