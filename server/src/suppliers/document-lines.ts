import {Any, type EntityManager} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {proposeUnitCost} from '../domain/ordering.js';
import {Title} from '../titles/title.entity.js';
import type {Supplier} from './supplier.entity.js';

/** Gives each line without a `unitCost` the proposed one. Throws a 404 if a `titleId` is not of the supplier's shop. */
export async function resolveUnitCosts<Line extends {titleId: string; unitCost?: number}>(
  manager: EntityManager,
  supplier: Supplier,
  lines: Line[],
): Promise<(Line & {unitCost: number})[]> {
  const titles = await manager.find(Title, {
    select: {id: true, priceMinor: true, costMinor: true, supplierId: true},
    where: {shopId: supplier.shopId, id: Any(lines.map(line => line.titleId))},
  });
  const titlesById = new Map(titles.map(title => [title.id, title]));
  return lines.map(line => {
    const title = titlesById.get(line.titleId);
    if (!title) throw new NotFoundError('Title', line.titleId);
    return {...line, unitCost: line.unitCost ?? proposeUnitCost(title, supplier)};
  });
}
