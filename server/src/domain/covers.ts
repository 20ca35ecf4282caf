export interface CoverColors {
  background: string;
  foreground: string;
}

const COVER_COLORS = [
  {background: '#1E3A5F', foreground: '#E9D8A6'},
  {background: '#7F1D1D', foreground: '#FDE8C8'},
  {background: '#14532D', foreground: '#E7F0C8'},
  {background: '#F0CB6F', foreground: '#3B2A0B'},
  {background: '#4C1D95', foreground: '#F3E8FF'},
  {background: '#E7DED0', foreground: '#3A2E25'},
  {background: '#134E4A', foreground: '#D5F5EE'},
  {background: '#9A3412', foreground: '#FFEDD5'},
] as const;

/** Returns the colours of the generated cover for `title`: the same in the app and on the website. */
export function getCoverColors(title: string): CoverColors {
  let hash = 0;
  for (let index = 0; index < title.length; index++) hash = (hash * 31 + title.charCodeAt(index)) % 1_000_003;
  return COVER_COLORS[hash % COVER_COLORS.length] ?? COVER_COLORS[0];
}

/** Returns the first letter or digit of `title`, after a leading English article. */
export function getCoverInitial(title: string): string {
  return /[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?)\s+/i, ''))?.[0].toUpperCase() ?? '?';
}

export const MAX_COVER_MEGABYTES = 15;

export const COVER_SIZES = ['small', 'large'] as const;
export type CoverSize = (typeof COVER_SIZES)[number];

/** Returns the server path of an uploaded cover picture. */
export function getCoverPath(coverId: string, size: CoverSize): string {
  return `/covers/${coverId}/${size}`;
}
