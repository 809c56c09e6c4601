import { v4 as createUuid } from 'uuid';

export interface Random {
  /** A number from 0 up to, but not including, 1. */
  getFraction(): number;
  /** An integer from 0 up to, but not including, `limit`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

/** A seeded generator (Mulberry32), so that generated data is reproducible. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(limit: number): number {
    return Math.floor(getFraction() * limit);
  }

  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item,
    createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) }),
  };
}
