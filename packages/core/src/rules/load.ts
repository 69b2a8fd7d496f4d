import { catalog, catalogIds, type CatalogId } from '../catalog';
import { limits } from '../limits';
import type { ProblemCode } from '../problems';
import type { MoveType } from '../vocabulary';

interface Line {
  catalogId: CatalogId;
  qty: number;
}

export function itemCount(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

/** What is wrong with a list of belongings for this type of move, if anything. */
export function loadProblem(moveType: MoveType, lines: readonly Line[]): ProblemCode | undefined {
  const total = itemCount(lines);
  if (total === 0) return 'no_items';
  if (total > limits.items) return 'too_many_items';

  const quantityOf = (id: CatalogId): number =>
    itemCount(lines.filter((line) => line.catalogId === id));
  if (catalogIds.some((id) => quantityOf(id) > limits.itemQuantity)) return 'quantity_range';

  if (moveType === 'home') return undefined;
  if (total > limits.smallMoveItems) return 'small_move_items';
  const appliances = itemCount(lines.filter((line) => catalog[line.catalogId].large));
  return appliances > limits.smallMoveAppliances ? 'small_move_appliances' : undefined;
}
