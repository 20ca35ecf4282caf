/**
 * Runs `create`, a transaction that inserts a row with a unique `clientId`, and returns the first result on a repeat.
 * A repeat always fails, on the unique index or on a rule that the first run made false, so only failures need a lookup.
 */
export async function createIdempotently<Result>(
  create: () => Promise<Result>,
  findExisting: () => Promise<Result | null>,
): Promise<Result> {
  try {
    return await create();
  } catch (error) {
    const existing = await findExisting();
    if (existing === null) throw error;
    return existing;
  }
}
