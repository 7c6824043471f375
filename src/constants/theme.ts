const dark = {
  background: '#0f1117',
  surface: '#181b24',
  border: '#2a2d36',
  text: '#f8f9fa',
  grey: '#b0b7c3',
  primary: '#6ea8fe',
  secondary: '#a58cff',
  green: '#3ddc97',
  amber: '#f4c04e',
  red: '#ef5350',
  /** Text and icons on a solid tone, such as a filled button. */
  onTone: '#0f1117',
  scrim: '#000000b3',
  /** For bars and other fills that carry no text. */
  fill: {
    primary: '#6ea8fe',
    secondary: '#a58cff',
    green: '#3ddc97',
    amber: '#f4c04e',
    red: '#ef5350',
    grey: '#6b7280',
  },
  /** Grounds on which the same tone, `text` and `grey` all keep a contrast of 4.5. */
  tint: {
    primary: '#1d2940',
    secondary: '#272542',
    green: '#16302b',
    amber: '#332d1f',
    red: '#2f181d',
    grey: '#242833',
  },
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#f8f5f2',
  surface: '#ffffff',
  border: '#e2e2e2',
  text: '#3d405b',
  grey: '#5f6b80',
  primary: '#2f5fd0',
  secondary: '#6b4fc0',
  green: '#0b7a53',
  amber: '#8a5a00',
  red: '#c03434',
  onTone: '#ffffff',
  scrim: '#1a1c2980',
  fill: {
    primary: '#5d8bf4',
    secondary: '#9b7bf7',
    green: '#34d399',
    amber: '#f4b740',
    red: '#e57373',
    grey: '#a9b1bf',
  },
  tint: {
    primary: '#e9effd',
    secondary: '#f0ebfd',
    green: '#e2f7ee',
    amber: '#fdf1d7',
    red: '#fdeaea',
    grey: '#eff0f3',
  },
};

export const PALETTES = { dark, light };

export type Scheme = keyof typeof PALETTES;

/** The attendance statuses are tones, so a status can be passed wherever a tone is taken. */
export type Tone = keyof Palette['tint'];
export type InkColor = Tone | 'text' | 'onTone';

export const TITLE_FONT = 'Fredoka_500Medium';
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
export const RADIUS = { control: 12, card: 16, hero: 20, pill: 999 };
export const DASHED = { borderWidth: 1.5, borderStyle: 'dashed' } as const;
