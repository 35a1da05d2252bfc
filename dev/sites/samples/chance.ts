import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on its labels, so that samples are the same on every run. */
export function chance(...labels: (string | number)[]): number {
  return createHash('sha1').update(labels.join('/')).digest().readUInt32BE() / 2 ** 32;
}

export function choose<Item>(items: readonly Item[], luck: number): Item {
  return items[Math.floor(luck * items.length)]!;
}

export function shuffled<Item>(items: readonly Item[], label: string): Item[] {
  return items
    .map((item, index) => ({ item, order: chance(label, index) }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}
