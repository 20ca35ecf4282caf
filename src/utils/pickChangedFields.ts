/** Returns the fields that differ from `original`, so that saving does not undo another person's edit of other fields. */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: Record<keyof Values, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([field, value]) => original[field as keyof Values] !== value);
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
