import { THEMES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$scheme theme', ({ colors, variants }) => {
  test.each(Object.entries(variants))('the %s variant meets WCAG AA', (_name, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(['text', 'secondaryText', 'link', 'primary'])(
    '%s meets WCAG AA on every background',
    (name) => {
      const backgrounds = [colors.background, colors.surface, colors.input];
      const ratios = backgrounds.map((background) => getContrastRatio(colors[name], background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test('the main button meets WCAG AA', () => {
    expect(getContrastRatio(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
