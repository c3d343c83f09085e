import { colors, palette } from './tokens';

const parseChannels = (colorHex) =>
  [1, 3, 5].map((index) => Number.parseInt(colorHex.slice(index, index + 2), 16) / 255);

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(palette)(
  '$name has a contrast of 4.5 on its tint over the lightest surface',
  ({ colorHex }) => {
    const text = parseChannels(colorHex);
    const tint = parseChannels(colors.surfaceRaised).map(
      (value, index) => 0.86 * value + 0.14 * text[index],
    );
    expect(
      (calculateLuminance(text) + 0.05) / (calculateLuminance(tint) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
