/** Returns a rounded percentage such as "67%", or "—" when `total` is 0. */
export function formatPercent(count: number, total: number): string {
  return total === 0 ? '—' : `${Math.round((count * 100) / total)}%`;
}

/** Returns the quotient with one decimal, such as "1.8", or "—" when `divisor` is 0. */
export function formatQuotient(dividend: number, divisor: number): string {
  // Rounding tenths first keeps halves exact: (7 / 20).toFixed(1) is "0.3".
  return divisor === 0 ? '—' : (Math.round((dividend * 10) / divisor) / 10).toFixed(1);
}

/** Returns "1 point" or "3 points". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns NaN unless `text` is a non-negative integer, apart from surrounding spaces. */
export function parseInteger(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
