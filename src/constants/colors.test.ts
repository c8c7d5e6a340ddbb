import {
  ON_PERSON,
  PALETTES,
  PEOPLE_COLORS,
  personColor,
  TONES,
} from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const part = parseInt(hex.slice(at, at + 2), 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const levels = [luminance(one), luminance(other)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

test('the measure agrees with WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  test.each([
    ...['text', 'quiet', 'link', 'danger', 'success', 'accentText'].flatMap(
      ink => ['page', 'card', 'raised', 'tint'].map(fill => [ink, fill]),
    ),
    ['onHeader', 'header'],
    ['onHeaderQuiet', 'header'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'toast'],
    ['onAccent', 'accent'],
    ['tabOn', 'tabBar'],
    ['tabOff', 'tabBar'],
    ['outline', 'card'],
  ])('%s is readable on %s', (ink, fill) => {
    expect(contrast(palette[ink], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(TONES))('the %s tone is readable', (_, tone) => {
  expect(contrast(tone.ink, tone.fill)).toBeGreaterThanOrEqual(4.5);
});

test('ten people and the user each have a colour that shows an initial', () => {
  const fills = [null, ...PEOPLE_COLORS.map((_, colour) => ({ colour }))].map(
    personColor,
  );
  expect(new Set(fills).size).toBe(11);
  expect(fills.filter(fill => contrast(ON_PERSON, fill) < 4.5)).toEqual([]);
});
