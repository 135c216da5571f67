import { resolveSchedule } from "@smartlock/domain";
import { BLANK_VALUES, changesBetween, draftOf } from "@/components/grants/form/grantValues";
import {
  ALWAYS_VALUES,
  extendEnd,
  scheduleErrors,
  scheduleValuesOf,
  toDraft,
} from "@/components/grants/form/scheduleValues";

const ZONE = "Europe/Berlin";
const tag = (id) => ({ id, kind: "nfc", label: id, lock_slot: 1, enrolled_at: 0, removed: false });
const stay = {
  ...ALWAYS_VALUES,
  type: "range",
  from: { date: "2027-03-13", time: "15:00" },
  to: { date: "2027-03-20", time: "11:00" },
};
const ann = {
  ...BLANK_VALUES,
  name: "Ann Lee",
  methods: ["pin", "nfc"],
  pin: "482915",
  credentials: [tag("blue"), tag("red")],
  schedule: stay,
};

test("a longer stay sends the end alone, so a PIN replaced on another device survives", () => {
  const to = extendEnd(stay, { weeks: 1 }, Date.UTC(2027, 2, 14), ZONE);
  const edited = { ...ann, name: " Ann  Lee ", schedule: { ...stay, to } };
  expect(changesBetween(ann, edited)).toEqual({ schedule: { to: "2027-03-27T11:00" } });
});

test("a stay that is over is extended from today at the door", () => {
  const justAfterMidnight = Date.UTC(2027, 5, 1, 22, 30);
  expect(extendEnd(stay, { days: 1 }, justAfterMidnight, ZONE).date).toBe("2027-06-03");
});

test("a method that is switched off at one door removes no tag", () => {
  expect(changesBetween(ann, { ...ann, methods: ["nfc"] })).toEqual({ pin: null });
  expect(changesBetween(ann, { ...ann, methods: ["pin"] })).toEqual({ methods: ["pin"] });
  expect(changesBetween(ann, { ...ann, credentials: [] })).toEqual({
    remove_credentials: ["blue", "red"],
  });
  expect(draftOf({ ...ann, inviteEmail: "ann@example.com" }).invite_email).toBeNull();
});

test("an unfinished schedule is refused, not saved as always", () => {
  const noDays = [{ days: [], start: "09:00", end: "17:00" }];
  const errorsOf = (changes) =>
    Object.keys(scheduleErrors({ ...ALWAYS_VALUES, ...changes }, [ZONE]));
  expect(errorsOf({ type: "range" })).toEqual(["to"]);
  expect(errorsOf({ type: "weekly", hours: noDays })).toEqual(["weekly"]);
  expect(errorsOf({ type: "weekly", dated: true })).toEqual(["to"]);
});

test("opening a saved schedule in the form does not alter it", () => {
  const draft = {
    from: "2027-03-28T03:00",
    to: "2027-10-31T23:59",
    once: false,
    weekly: [
      { day: 0, start: "00:00", end: "23:59" },
      { day: 1, start: "09:00", end: "12:00" },
      { day: 5, start: "09:00", end: "12:00" },
      { day: 5, start: "22:00", end: "06:00" },
    ],
  };
  const values = scheduleValuesOf(resolveSchedule(draft, ZONE), ZONE);
  expect(values.hours).toHaveLength(3);
  expect(toDraft(values)).toEqual(draft);
});
