import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = mersenne(seed);

  function drawNumber(min: number, max: number): number {
    return min + (max - min) * uniformFloat32(generator);
  }

  return {
    drawNumber,
    drawBoolean: (probability: number) => drawNumber(0, 1) < probability,
    drawItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(drawNumber(0, items.length))]!,
  };
}
