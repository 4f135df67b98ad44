// Keeps the few nearest of many items, in ascending order of distance.

export class NearestList {
  readonly distances: Float64Array;
  readonly items: Int32Array;
  length = 0;

  constructor(capacity: number, maximumDistance: number) {
    this.distances = new Float64Array(capacity).fill(maximumDistance);
    this.items = new Int32Array(capacity);
  }

  /** Only an item nearer than this can enter the list. */
  get bound(): number {
    return this.distances[this.distances.length - 1]!;
  }

  /** `distance` is below `bound`. */
  insert(item: number, distance: number): void {
    const { distances, items } = this;
    if (this.length < distances.length) this.length++;
    let index = this.length - 1;
    for (; index > 0 && distances[index - 1]! > distance; index--) {
      distances[index] = distances[index - 1]!;
      items[index] = items[index - 1]!;
    }
    distances[index] = distance;
    items[index] = item;
  }
}
