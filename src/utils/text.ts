const numberFormatter = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Returns `1 title` or `1,200 titles`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatCopies(qty: number): string {
  return formatCount(qty, 'copy', 'copies');
}

/** Returns `+5` or `−2`, with a true minus sign. */
export function formatSignedNumber(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}
