import { expect, test } from "vitest";
import {
  describeInstantOffer,
  describeSchedule,
  formatDoorTime,
  nearestInstantOffer,
  resolveSchedule,
  typedTimeSchema,
} from "../src";

const zone = "Europe/Berlin";
const lock = { time_zone: zone, check_in: "15:00", check_out: "11:00" };
/** Monday 1 March, 10:00 at the door. */
const MORNING = Date.parse("2027-03-01T09:00Z");

function offerFor(draft, now = MORNING) {
  const asked = resolveSchedule({ from: null, to: null, weekly: [], ...draft }, zone);
  const offer = nearestInstantOffer(asked, lock, now);
  const deadline = formatDoorTime(offer.first_use_by, zone, "end");
  return {
    ...offer,
    valid: describeSchedule(offer.schedule, zone),
    deadline,
    words: describeInstantOffer(offer, zone),
  };
}

test("a stay from check-in to check-out is offered as it was asked", () => {
  expect(offerFor({ from: "2027-03-01T15:00", to: "2027-03-04T11:00" })).toMatchObject({
    valid: "from Mon 1 Mar 2027, 15:00 to Thu 4 Mar 2027, 11:00",
    deadline: "Tue 2 Mar 2027, 23:59",
    differences: [],
    widens: false,
  });
});

test("each end that differs is named, and so is whether the code opens more than was asked", () => {
  expect(offerFor({ from: "2027-03-01T18:00", to: "2027-03-04T09:00" })).toMatchObject({
    words:
      "Valid from Mon 1 Mar 2027, 15:00 to Thu 4 Mar 2027, 11:00. That starts earlier and ends later than you asked. It must first be used by Tue 2 Mar 2027, 23:59.",
    differences: ["starts earlier", "ends later"],
    widens: true,
  });
  expect(offerFor({ from: "2027-03-01", to: "2027-03-02" })).toMatchObject({
    words:
      "Valid from Mon 1 Mar 2027, 15:00 to Tue 2 Mar 2027, 11:00. That starts later and ends earlier than you asked.",
    differences: ["starts later", "ends earlier"],
    deadline: "Tue 2 Mar 2027, 11:00",
    widens: false,
  });
  expect(offerFor({ once: true, from: "2027-03-01T14:00", to: "2027-03-01T16:00" })).toMatchObject({
    valid: "once, from Mon 1 Mar 2027, 00:00 to Tue 2 Mar 2027, 23:59",
    differences: ["starts earlier", "ends later"],
    widens: true,
  });
});

test("access that is meant to work now does, before check-in too", () => {
  for (const now of [MORNING, Date.parse("2027-03-01T19:00Z")]) {
    for (const draft of [
      {},
      { to: "2027-03-04T11:00" },
      { from: "2027-02-20", to: "2027-03-04T11:00" },
    ]) {
      const { schedule, differences, first_use_by } = offerFor(draft, now);
      expect([schedule.valid_from <= now, first_use_by > now, differences]).toEqual([
        true,
        true,
        [],
      ]);
    }
  }
});

test.each([
  [{ weekly: [{ day: 1, start: "09:00", end: "17:00" }] }, "weekly hours"],
  [{ from: "2027-03-02", to: "2027-03-31" }, "at most 28 nights, and this is 29"],
  [{ from: "2027-03-02T09:00", to: "2027-03-02T17:00" }, "at least one night"],
  [{ to: "2027-02-27" }, "already passed"],
])("no code fits %j", (draft, reason) => {
  expect(() => offerFor(draft)).toThrow(reason);
});

test("a check-in time is read as people type it, unless it could mean two times", () => {
  const read = (text) => typedTimeSchema.safeParse(text).data;
  expect(["3 pm", "3:00PM", " 15.00 ", "15h00"].map(read)).toEqual(Array(4).fill("15:00"));
  expect(["9:30", "12 a.m."].map(read)).toEqual(["09:30", "00:00"]);
  expect(["3", "24:00", "13 pm", "9:60", ""].filter(read)).toEqual([]);
});
