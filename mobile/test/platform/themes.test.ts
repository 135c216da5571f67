import { themes } from "@/themes/theme";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the contrast formula gives WCAG's known figures", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#767676", "#ffffff")).toBeCloseTo(4.54);
});

test.each(Object.entries(themes))(
  "no text is below 4.5:1 in the %s look",
  (_, { colors, tones }) => {
    const inks = ["text", "secondary", "muted", "accent", "success", "warning", "danger"];
    const grounds = [colors.page, colors.card, ...Object.values(tones).map(({ tint }) => tint)];
    const pairs = inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
    const faint = [...pairs, ["onAccent", colors.accent]].filter(
      ([ink, ground]) => contrast(colors[ink], ground) < 4.5
    );
    expect(faint).toEqual([]);
  }
);
