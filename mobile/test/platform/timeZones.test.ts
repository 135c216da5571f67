jest.mock("@/platform/device", () => ({ deviceTimeZone: () => "Europe/Berlin" }));

// Node's own Intl would hide a fault in the polyfill that phones run on.
const nodeFormat = Intl.DateTimeFormat;
// Hermes lacks these.
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.NumberFormat.prototype.formatToParts;
require("@/platform/polyfills");
const { zoneTable } = require("@smartlock/domain");

const NOW = Date.UTC(2027, 0, 6);
const seconds = (instant) => Date.parse(instant) / 1000;

test("the polyfill is in use, and knows the phone's zone", () => {
  expect(Intl.DateTimeFormat).not.toBe(nodeFormat);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe("Europe/Berlin");
});

test("daylight saving is known for the whole of a lock's table", () => {
  const table = zoneTable("America/New_York", NOW);
  expect(table).toContainEqual([seconds("2027-03-14T07:00Z"), -240]);
  expect(table.at(-1)).toEqual([seconds("2037-11-01T06:00Z"), -300]);
});

test.each([
  ["UTC", 0],
  ["Asia/Kathmandu", 345],
  ["Asia/Calcutta", 330],
  ["Pacific/Marquesas", -570],
])("%s is %i minutes ahead", (zone, minutes) => {
  expect(zoneTable(zone, NOW).map(([, offset]) => offset)).toEqual([minutes]);
});
