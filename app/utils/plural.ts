/** 6000 → "6,000". */
export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Selects the form that agrees with `count`: (2, 'is', 'are') → "are". */
export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** (1, 'unit') → "1 unit"; (1200, 'unit') → "1,200 units". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${selectPlural(count, singular, plural)}`;
}
