import { BRAND_PALETTE, type ColorName, DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'ok', 'nok', 'warning', 'info', 'violet', 'accent'] as const;
const GROUNDS = ['background', 'surface', 'field'] as const;

const TEXT_PAIRS: ColorName[][] = [
  ...GROUNDS.flatMap(ground => (['text', ...TONES] as const).map(color => [color, ground])),
  ...TONES.flatMap(tone =>
    (['text', 'secondaryText', tone] as const).map(color => [color, `${tone}Tint` as const]),
  ),
  ['secondaryText', 'track'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'nok'],
  ['onPrimary', 'ok'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (color, ground) => {
    expect(computeContrast(palette[color], palette[ground])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test('secondary text on the lightest part of the brand gradient meets WCAG AA', () => {
  const { secondaryText, brandStart } = BRAND_PALETTE;

  expect(computeContrast(secondaryText, brandStart)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
