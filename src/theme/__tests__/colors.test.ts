import { describe, expect, it } from 'vitest';
import { colors, grounds, inks, wash } from '../colors';

const channels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);
const over = ([red, green, blue, alpha], ground) =>
  [red, green, blue].map((value, index) => value * alpha + ground[index] * (1 - alpha));

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
const contrast = (light, dark) => (luminance(light) + 0.05) / (luminance(dark) + 0.05);

describe.each(Object.entries(grounds))('on the %s colour', (_name, ground) => {
  it.each(Object.entries(inks))('%s text reaches 4.5:1, also over its wash', (name, ink) => {
    expect(contrast(channels(ink), channels(ground))).toBeGreaterThanOrEqual(4.5);
    expect(
      contrast(channels(ink), over(channels(wash(name)), channels(ground))),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('the edge of a control reaches 3:1', () => {
    expect(contrast(channels(colors.edge), channels(ground))).toBeGreaterThanOrEqual(3);
  });
});
