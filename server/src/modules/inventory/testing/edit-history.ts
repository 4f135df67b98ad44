// Predicts a late edit of one collector's pin, independently of the collection module: the edits since the
// last reservation or transfer apply in edit-time order.
import type { OwnedPinRow } from '../../collection/tables.ts';

export type TestCondition = 'new' | 'used';
type Quantities = Record<TestCondition, number>;

/** Takes one unit from `source` if it has one, and adds one to `target`. An addition has no `source`, a removal no `target`. */
export interface UnitEdit {
  source?: TestCondition;
  target?: TestCondition;
  editedAt: number;
}

function readQuantities(rows: OwnedPinRow[], field: 'quantity' | 'reservedQuantity'): Quantities {
  const readField = (condition: TestCondition) =>
    rows.find((row) => row.condition === condition)?.[field] ?? 0;
  return { new: readField('new'), used: readField('used') };
}

export class EditHistory {
  private readonly initialQuantities: Quantities;
  private readonly reservedQuantities: Quantities;
  private readonly edits: UnitEdit[] = [];

  /** `rows` are the pin's owned rows just after a reservation or transfer. */
  constructor(rows: OwnedPinRow[]) {
    this.initialQuantities = readQuantities(rows, 'quantity');
    this.reservedQuantities = readQuantities(rows, 'reservedQuantity');
  }

  /** Returns the edit's rejection code, and the change in the number of owned units. */
  addEdit(edit: UnitEdit) {
    const before = this.replayEdits(this.edits);
    const after = this.replayEdits([...this.edits, edit]);
    if (after.new < this.reservedQuantities.new || after.used < this.reservedQuantities.used) {
      return { rejectionCode: 'units_reserved', delta: 0 };
    }
    this.edits.push(edit);
    return { rejectionCode: null, delta: after.new + after.used - before.new - before.used };
  }

  private replayEdits(edits: UnitEdit[]): Quantities {
    const quantities = { ...this.initialQuantities };
    for (const { source, target } of edits.toSorted((first, second) => first.editedAt - second.editedAt)) {
      if (source && quantities[source] === 0) continue;
      if (source) quantities[source]--;
      if (target) quantities[target]++;
    }
    return quantities;
  }
}
