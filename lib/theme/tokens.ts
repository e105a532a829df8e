export type Scheme = 'light' | 'dark';

export type Tint = 'blue' | 'green' | 'amber' | 'violet' | 'rose' | 'cyan';

/** Six-digit hex colours, named by their job. */
export interface Palette {
  page: string;
  card: string;
  /** Sheets and dialogs. */
  raised: string;
  /** The far end of the hero card's gradient. */
  sheen: string;
  text: string;
  muted: string;
  border: string;
  divider: string;
  /** Icon discs, secondary buttons, fields and the segment's track. */
  control: string;
  /** The segment's sliding part. */
  thumb: string;
  primary: string;
  onPrimary: string;
  positive: string;
  negative: string;
  warning: string;
  /** The grounds of badges and callouts. */
  positiveWash: string;
  negativeWash: string;
  warningWash: string;
  chart: string;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    page: '#f6f7f9',
    card: '#ffffff',
    raised: '#ffffff',
    sheen: '#edf8f1',
    text: '#0b0c0e',
    muted: '#5f6570',
    border: '#e6e8ec',
    divider: '#eaecef',
    control: '#eceef1',
    thumb: '#ffffff',
    primary: '#17181b',
    onPrimary: '#ffffff',
    positive: '#0c7038',
    negative: '#ba1f26',
    warning: '#8a5200',
    positiveWash: '#e0f5e7',
    negativeWash: '#fde9e9',
    warningWash: '#fdf1d6',
    chart: '#12964b',
  },
  dark: {
    page: '#000000',
    card: '#101012',
    raised: '#161619',
    sheen: '#0d1f16',
    text: '#f4f4f6',
    muted: '#9d9da6',
    border: '#232327',
    divider: '#232327',
    control: '#242428',
    thumb: '#434349',
    primary: '#f0f0f2',
    onPrimary: '#0b0c0e',
    positive: '#4ade80',
    negative: '#fb8080',
    warning: '#f5b841',
    positiveWash: '#13291c',
    negativeWash: '#301a1b',
    warningWash: '#2b2210',
    chart: '#4ade80',
  },
};

export const TINTS: Record<Scheme, Record<Tint, string>> = {
  light: {
    blue: '#1d57d4',
    green: '#0c7038',
    amber: '#975200',
    violet: '#7036dc',
    rose: '#bb1a50',
    cyan: '#086a85',
  },
  dark: {
    blue: '#6ea8fe',
    green: '#4ade80',
    amber: '#f5b841',
    violet: '#b59cfb',
    rose: '#fb86a6',
    cyan: '#45d0ea',
  },
};

/** How much of its own colour lies behind a tinted icon. */
export const WASH_OPACITY = 0.1;

export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.03)';
export const THUMB_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.12)';
export const FLOATING_SHADOW = '0 8px 32px rgba(0, 0, 0, 0.18)';
