export type Scheme = 'light' | 'dark';
export type SignalColor = 'green' | 'amber' | 'red' | 'neutral';

export type ColorName =
  // Straight on the screen's ground
  | 'ground'
  | 'onGround'
  | 'onGroundFaint'
  | 'groundFill'
  | 'groundAccent'
  | 'onGroundAccent'
  | 'tabBar'
  | 'tabCurrent'
  // On a card, sheet or panel
  | 'card'
  | 'fill'
  | 'divider'
  | 'outline'
  | 'text'
  | 'second'
  | 'faint'
  | 'accent'
  | 'onAccent'
  | 'accentFill'
  | 'disabled'
  | 'danger'
  | 'onDanger'
  | 'warning'
  | 'success'
  // Translucent
  | 'scrim'
  | 'shadow';

export interface Theme {
  scheme: Scheme;
  colors: Record<ColorName, string>;
  signal: Record<SignalColor, { fill: string; ink: string }>;
}
