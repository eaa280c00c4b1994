/** Orange: decontamination. Blue: clean area. Green: sterile. Amber: attention. Red: stop. */
export type Tone = 'red' | 'orange' | 'amber' | 'green' | 'blue' | 'indigo' | 'neutral';

export interface ToneColors {
  fill: string;
  border: string;
  text: string;
  /** For bars and chart marks; never for text. */
  solid: string;
}

export const lightColors = {
  page: '#F5F7FB',
  card: '#FFFFFF',
  panel: '#F8FAFF',
  text: '#1F2937',
  heading: '#1E1B4B',
  muted: '#646B79',
  border: '#D1D5DB',
  divider: '#E5E7EB',
  primary: '#1E1B4B',
  onPrimary: '#FFFFFF',
  selection: '#2563EB',
  link: '#1D4ED8',
  activeFill: '#E0E7FF',
  disabledFill: '#E5E7EB',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  rail: '#1E1B4B',
  railText: '#C7D2FE',
  railDivider: '#37346B',
  railActiveFill: '#E0E7FF',
  railActiveText: '#1E1B4B',
  strip: '#374151',
  onStrip: '#FFFFFF',
  backdrop: '#0F172A99',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0F172A',
  card: '#111827',
  panel: '#172036',
  text: '#E5E7EB',
  heading: '#F3F4F6',
  muted: '#9CA3AF',
  border: '#374151',
  divider: '#273142',
  primary: '#A5B4FC',
  onPrimary: '#1E1B4B',
  selection: '#60A5FA',
  link: '#93C5FD',
  activeFill: '#312E81',
  disabledFill: '#1F2937',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  rail: '#0A0F1F',
  railText: '#C7D2FE',
  railDivider: '#273142',
  railActiveFill: '#312E81',
  railActiveText: '#FFFFFF',
  strip: '#374151',
  onStrip: '#FFFFFF',
  backdrop: '#000000B3',
};

export const lightTones: Record<Tone, ToneColors> = {
  red: { fill: '#FEF2F2', border: '#FCA5A5', text: '#991B1B', solid: '#DC2626' },
  orange: { fill: '#FFF7ED', border: '#FDBA74', text: '#9A3412', solid: '#FB923C' },
  amber: { fill: '#FFFBEB', border: '#FCD34D', text: '#92400E', solid: '#D97706' },
  green: { fill: '#F0FDF4', border: '#86EFAC', text: '#166534', solid: '#16A34A' },
  blue: { fill: '#EFF6FF', border: '#93C5FD', text: '#1D4ED8', solid: '#2563EB' },
  indigo: { fill: '#EEF2FF', border: '#C7D2FE', text: '#3730A3', solid: '#4338CA' },
  neutral: { fill: '#F3F4F6', border: '#D1D5DB', text: '#374151', solid: '#9CA3AF' },
};

export const darkTones: Record<Tone, ToneColors> = {
  red: { fill: '#33151A', border: '#7F1D1D', text: '#FCA5A5', solid: '#EF4444' },
  orange: { fill: '#2F1C12', border: '#9A3412', text: '#FDBA74', solid: '#FB923C' },
  amber: { fill: '#2C2210', border: '#854D0E', text: '#FCD34D', solid: '#F59E0B' },
  green: { fill: '#0F2A1D', border: '#166534', text: '#86EFAC', solid: '#22C55E' },
  blue: { fill: '#13234A', border: '#1E40AF', text: '#93C5FD', solid: '#3B82F6' },
  indigo: { fill: '#1E1F4B', border: '#3730A3', text: '#C7D2FE', solid: '#818CF8' },
  neutral: { fill: '#1F2937', border: '#4B5563', text: '#D1D5DB', solid: '#6B7280' },
};

/** Colors that are the same in both themes: the logo, signatures and printed documents. */
export const fixedColors = {
  brand: '#2563EB',
  white: '#FFFFFF',
  black: '#000000',
  ink: '#111827',
  guideline: '#D1D5DB',
  badge: '#DC2626',
} as const;
