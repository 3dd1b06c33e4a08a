import { THEMES } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Each background, with what is drawn on it. */
const TEXT = {
  ground: ['onGround', 'onGroundFaint'],
  groundFill: ['onGround', 'onGroundFaint'],
  groundAccent: ['onGroundAccent'],
  tabBar: ['onGroundFaint'],
  tabCurrent: ['onGround'],
  card: ['text', 'second', 'faint', 'accent', 'danger', 'warning'],
  fill: ['text', 'second', 'faint', 'accent', 'danger'],
  accentFill: ['text', 'faint', 'accent', 'danger'],
  accent: ['onAccent'],
  danger: ['onDanger'],
  disabled: ['faint'],
  text: ['card'],
};
const LINES_AND_CONTROLS = {
  ground: ['groundAccent'],
  groundFill: ['groundAccent'],
  card: ['outline', 'success'],
  fill: ['outline', 'success'],
};

describe.each(Object.values(THEMES))('$scheme', ({ colors, signal }) => {
  const pairs = (table) =>
    Object.entries(table).flatMap(([back, fronts]) => fronts.map((front) => [front, back]));

  test.each(pairs(TEXT))('%s on %s reaches 4.5', (front, back) => {
    expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(pairs(LINES_AND_CONTROLS))('%s on %s reaches 3', (front, back) => {
    expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(signal))('the %s signal reaches 4.5', (_, { fill, ink }) => {
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
