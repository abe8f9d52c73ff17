import { darkColors, lightColors } from './colors';

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(pair: string[]): number {
  const luminances = pair.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text of the %s theme has a contrast of at least 4.5', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.accentText,
    ...tones.map(({ text }) => text),
  ];
  const pairs = [
    ...textColors.flatMap((text) => [
      [text, colors.page],
      [text, colors.card],
    ]),
    ...tones.flatMap(({ text, tint }) => [
      [text, tint],
      [colors.textSecondary, tint],
    ]),
    [colors.textSecondary, colors.track],
    [colors.selection, colors.thumb],
    [colors.onAccent, colors.accentText],
    [colors.onAccent, colors.tones.negative.text],
    [colors.onSelection, colors.selection],
    [colors.onHeaderSecondary, colors.headerEnd],
    [colors.onHeaderAccent, colors.tooltip],
  ];

  expect(pairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
});
