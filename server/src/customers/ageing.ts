const BAND_START_DAYS = [0, 31, 61, 91];

/** The net amount of the charges made `ageDays` before a statement's last day. */
export interface DatedCharge {
  ageDays: number;
  amount: number;
}

export interface AgeingBand {
  fromDays: number;
  /** Null for the oldest band. */
  toDays: number | null;
  amount: number;
}

/** Splits `balanceMinor` by age. Payments settle the oldest charges, so the debt consists of the newest. */
export function calculateAgeing(balanceMinor: number, charges: DatedCharge[]): AgeingBand[] {
  const debt = Math.max(balanceMinor, 0);
  const getDebtNewerThan = (ageDays: number) =>
    Math.min(
      debt,
      charges.reduce((total, charge) => total + (charge.ageDays < ageDays ? charge.amount : 0), 0),
    );
  return BAND_START_DAYS.map((fromDays, bandIndex) => {
    const nextFromDays = BAND_START_DAYS[bandIndex + 1];
    return {
      fromDays,
      toDays: nextFromDays === undefined ? null : nextFromDays - 1,
      amount: getDebtNewerThan(nextFromDays ?? Infinity) - getDebtNewerThan(fromDays),
    };
  });
}
