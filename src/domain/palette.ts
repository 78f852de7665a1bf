/** The colors that activities and categories store. Each has a contrast of 4.5:1 or more under black text. */
export const PALETTE = [
  { name: 'Yellow', color: '#F2B632' },
  { name: 'Coral', color: '#F08A6C' },
  { name: 'Mint', color: '#8CC7A1' },
  { name: 'Sky', color: '#86BBD8' },
  { name: 'Pink', color: '#F0A8B8' },
  { name: 'Lilac', color: '#BBA6D9' },
  { name: 'Tan', color: '#DDB583' },
  { name: 'Olive', color: '#C5CC6A' },
] as const;

export function getLeastUsedColor(items: readonly { color: string }[]): string {
  const usages = PALETTE.map(({ color }) => ({ color, count: 0 }));
  const usagesByColor = new Map<string, { count: number }>(usages.map((usage) => [usage.color, usage]));
  items.forEach(({ color }) => {
    const usage = usagesByColor.get(color);
    if (usage) usage.count++;
  });
  return usages.reduce((leastUsed, usage) => (usage.count < leastUsed.count ? usage : leastUsed)).color;
}
