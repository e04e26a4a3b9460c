import assert from 'node:assert/strict';
import { test } from 'node:test';

import { darkColors, lightColors } from './colors.js';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelowRatio(pairs, minimumRatio) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(computeLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < minimumRatio;
  });
}

for (const [themeName, colors] of Object.entries({ light: lightColors, dark: darkColors })) {
  const pairWithSurfaces = (color) => [
    [color, colors.page],
    [color, colors.card],
  ];

  test(`${themeName} text pairs have a contrast ratio of at least 4.5`, () => {
    const pairs = [
      ...[colors.text, colors.muted, colors.link, colors.danger].flatMap(pairWithSurfaces),
      ...Object.values(colors.tints).map((tint) => [tint.foreground, tint.background]),
      [colors.onPrimary, colors.primary],
      [colors.onDanger, colors.danger],
      [colors.onGradientMuted, colors.gradientStart],
      [colors.onGradient, colors.unread],
    ];

    assert.deepEqual(listPairsBelowRatio(pairs, 4.5), []);
  });

  test(`${themeName} field borders have a contrast ratio of at least 3 with the field`, () => {
    assert.deepEqual(listPairsBelowRatio([[colors.fieldBorder, colors.card]], 3), []);
  });
}
