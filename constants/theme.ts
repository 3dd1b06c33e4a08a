import type { Scheme, Theme } from '@/types/theme';

export const THEMES: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      ground: '#3E4260',
      onGround: '#FFFFFF',
      onGroundFaint: '#D9DBEC',
      groundFill: '#535878',
      groundAccent: '#FFEAD7',
      onGroundAccent: '#2E3250',
      tabBar: '#2A2D47',
      tabCurrent: '#4A4D63',
      card: '#FFFFFF',
      fill: '#F4F4F7',
      divider: '#E5E5E5',
      outline: '#85858F',
      text: '#1A1A1A',
      second: '#333333',
      faint: '#616166',
      accent: '#3E4260',
      onAccent: '#FFFFFF',
      accentFill: '#E4E5EE',
      disabled: '#E5E5E5',
      danger: '#C70014',
      onDanger: '#FFFFFF',
      warning: '#A84B00',
      success: '#1E7A35',
      scrim: '#00000080',
      shadow: '#00000033',
    },
    signal: {
      green: { fill: '#5BDB7B', ink: '#06210F' },
      amber: { fill: '#FFB340', ink: '#2B1700' },
      red: { fill: '#D70015', ink: '#FFFFFF' },
      neutral: { fill: '#E4E5EE', ink: '#2E3250' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      ground: '#0A0A0A',
      onGround: '#FFFFFF',
      onGroundFaint: '#C7C7CC',
      groundFill: '#2C2C2E',
      groundAccent: '#7C8CFF',
      onGroundAccent: '#0A0A0A',
      tabBar: '#2E3250',
      tabCurrent: '#4D516A',
      card: '#1C1C1E',
      fill: '#2C2C2E',
      divider: '#3A3A3C',
      outline: '#7C7C82',
      text: '#FFFFFF',
      second: '#E0E0E0',
      faint: '#AEAEB2',
      accent: '#7C8CFF',
      onAccent: '#0A0A0A',
      accentFill: '#272A4A',
      disabled: '#3A3A3C',
      danger: '#FF6F66',
      onDanger: '#0A0A0A',
      warning: '#FF9F0A',
      success: '#30D158',
      scrim: '#000000A6',
      shadow: '#00000066',
    },
    signal: {
      green: { fill: '#11401F', ink: '#5BE582' },
      amber: { fill: '#4A2F03', ink: '#FFBC57' },
      red: { fill: '#5C120D', ink: '#FFA099' },
      neutral: { fill: '#2C2C2E', ink: '#E0E0E0' },
    },
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const RADIUS = {
  field: 12,
  button: 14,
  card: 20,
  tabBar: 22,
  sheet: 24,
  panel: 32,
  round: 999,
} as const;

export const TYPE = {
  number: { fontSize: 36, fontWeight: '900', letterSpacing: -1 },
  signal: { fontSize: 34, fontWeight: '900', letterSpacing: -1 },
  headline: { fontSize: 28, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.5 },
  strong: { fontSize: 17, fontWeight: '700' },
  row: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  caption: { fontSize: 13, fontWeight: '500' },
  label: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} as const;

/** Text doubles with the phone's setting, up to this. Larger headings would fill a small phone. */
export const LARGEST_TEXT = 36;

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;

/** On a desktop or a tablet, the app keeps a phone's width. */
export const COLUMN = { width: '100%', maxWidth: 440, alignSelf: 'center' } as const;

export const MOTION_MS = { quick: 180, calm: 400 } as const;
