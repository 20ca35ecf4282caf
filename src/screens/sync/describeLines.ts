/** Returns text such as `2 × Emma, 1 × Tote bag`. */
export function describeLines(lines: {title: string; qty: number}[]): string {
  return lines.map(line => `${line.qty} × ${line.title}`).join(', ');
}
