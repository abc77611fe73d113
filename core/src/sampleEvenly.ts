/** At most `maxCount` of `items`, at equal index intervals from the first. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % stride === 0);
}
