import { expect, test } from "vitest";
import { contactKey, isSameContact } from "../src/rules";

const NUMBER = "+44 7700 900123";

test.each([
  "0044 7700 900123",
  "+447700900123",
  "+44 (0)7700 900123",
  "(+44) 7700-900-123",
  "(0044) 07700.900.123",
])("%s is the same number", (written) => {
  expect(contactKey(written)).toBe(contactKey(NUMBER));
});

test("a number without its country matches the full one, either way round", () => {
  expect(isSameContact("07700 900123", NUMBER)).toBe(true);
  expect(isSameContact("+1 212 555 0142", "(212) 555-0142")).toBe(true);
});

test.each([
  "+91 7700 900123",
  "+44 7700 800123",
  `${NUMBER} x23`,
  "447700900123@example.com",
  null,
])("%s is another contact", (other) => expect(isSameContact(NUMBER, other)).toBe(false));

test("two people without a contact do not share one", () => {
  expect(isSameContact(null, null)).toBe(false);
});
