import { describe, expect, it } from "vitest";
import { accept, generatePin, pinMessage, pinSchema } from "../src/rules";

function draws(...batches) {
  return () => Uint8Array.from(batches.shift());
}

describe("typed PINs", () => {
  it.each([
    ["482 915#", "482915"],
    ["05-91-83", "059183"],
    ["４８２９１５", "482915"],
    ["12345679", "12345679"],
  ])("reads %s without losing a digit", (typed, pin) => {
    expect(accept(pinSchema, typed)).toBe(pin);
  });

  it.each([
    ["48291", /6 to 8 digits/],
    ["482915073", /6 to 8 digits/],
    [482915, /6 to 8 digits/],
    ["48291a", /only the digits/],
    ["482#915", /only the digits/],
    ["111111", /all digits the same/],
    ["123456", /sequential/],
    ["87654321", /sequential/],
    ["789012", /sequential/],
    ["2109876", /sequential/],
  ])("refuses %s with its own reason", (typed, reason) => {
    expect(() => accept(pinSchema, typed)).toThrow(reason);
  });
});

describe("generated PINs", () => {
  it("favours no digit", () => {
    const counts = Array(10).fill(0);
    for (let byte = 0; byte < 256; byte++) {
      const pin = generatePin(draws([byte, 8, 2, 9, 1, 5], [7, 3, 9, 2, 0, 4]), () => false);
      if (pin.endsWith("82915")) counts[pin[0]]++;
    }
    expect(counts).toEqual(Array(10).fill(25));
  });

  it("draws again for a weak or taken PIN", () => {
    const random = draws([1, 2, 3, 4, 5, 6], [4, 8, 2, 9, 1, 5], [0, 5, 9, 1, 8, 3]);
    expect(generatePin(random, (pin) => pin === "482915")).toBe("059183");
  });

  it.each([0, 255])("gives up on a random source stuck at %i", (byte) => {
    const stuck = (n) => new Uint8Array(n).fill(byte);
    expect(() => generatePin(stuck, () => false)).toThrow(/No free PIN/);
  });
});

it("words the message as recipients expect it", () => {
  expect(pinMessage({ lockName: "Storage A", code: "059183", window: "always" })).toBe(
    "Your access code for Storage A: 059183. Valid always."
  );
});
