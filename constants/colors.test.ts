import { darkColors, gradients, lightColors, toneColorRoles, type ColorRole } from './colors';

function getLuminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2. */
function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...combine(
    ['text', 'textBody', 'textSecondary', 'accentText', 'error'],
    ['page', 'surface', 'accentTint'],
  ),
  ...combine(['onHeader', 'onHeaderMuted', 'accent'], ['header', 'headerControl']),
  ...combine(['onSelected', 'onSelectedMuted'], ['selected']),
  ...combine(['text'], ['dateRange', 'neutralFill', 'infoFill', 'successFill', 'waitingFill']),
  ...combine(['accent'], ['avatar']),
  ...combine(['onError'], ['error']),
  ...combine(['success'], ['page', 'surface']),
  ...Object.values(toneColorRoles).map(({ text, fill }) => ({
    foreground: text,
    background: fill,
  })),
];

const GRAPHIC_PAIRS = combine(['accentIcon', 'fieldBorder'], ['page', 'surface']);

test('black on white has the maximum contrast', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '$foreground text on $background meets WCAG AA',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    '$foreground on $background meets WCAG AA for graphics',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(gradients.primary)('the primary button label meets WCAG AA on %s', (stop) => {
    expect(getContrast(colors.onAccent, stop)).toBeGreaterThanOrEqual(4.5);
  });
});
