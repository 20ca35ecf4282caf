import type {ColorToken} from './ThemeScope';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** Each tone's tinted background and the text colour that has enough contrast on it. */
export const TONES: Record<Tone, {backgroundClass: string; color: ColorToken}> = {
  neutral: {backgroundClass: 'bg-surfaceElevated', color: 'textSecondary'},
  primary: {backgroundClass: 'bg-primaryContainer', color: 'primaryText'},
  success: {backgroundClass: 'bg-successContainer', color: 'success'},
  warning: {backgroundClass: 'bg-warningContainer', color: 'warning'},
  danger: {backgroundClass: 'bg-dangerContainer', color: 'danger'},
};
