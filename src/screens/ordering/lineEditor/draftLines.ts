import {LIMITS} from '#domain/limits';
import {proposeUnitCost} from '#domain/ordering';
import type {LineTitle, Supplier, TitleDemand} from '../../../services/api';

/** A line of an order, delivery or return while it is being edited. */
export interface DraftLine {
  /** The title's id. */
  id: string;
  title: LineTitle;
  qty: number;
  /** Undefined until it is typed or saved, so that it follows the chosen supplier. */
  unitCost?: number;
  /** The copies still due, on a line of the order being received. */
  outstandingQty?: number;
  demand?: TitleDemand;
}

export function createDraftLine(demand: TitleDemand, qty: number): DraftLine {
  return {id: demand.id, title: demand, demand, qty: Math.min(qty, LIMITS.qty)};
}

export function getUnitCost(line: DraftLine, supplier: Supplier | undefined): number {
  return line.unitCost ?? proposeUnitCost(line.title, supplier);
}

/** Returns the lines that have copies, in the form that requests take. */
export function listRequestLines(lines: DraftLine[], supplier: Supplier | undefined) {
  return lines
    .filter(line => line.qty > 0)
    .map(line => ({titleId: line.id, qty: line.qty, unitCost: getUnitCost(line, supplier)}));
}

/** Adds one copy to the title's line, or puts `newLine` first if there is none. */
export function incrementLine(lines: DraftLine[], newLine: DraftLine): DraftLine[] {
  if (!lines.some(line => line.id === newLine.id)) return [newLine, ...lines];
  return lines.map(line => (line.id === newLine.id ? {...line, qty: Math.min(line.qty + 1, LIMITS.qty)} : line));
}

/** Appends the suggested titles. A line that is already there keeps its quantity, unless more is suggested. */
export function mergeSuggestions(lines: DraftLine[], suggestions: TitleDemand[]): DraftLine[] {
  const linesById = new Map(lines.map(line => [line.id, line]));
  for (const demand of suggestions) {
    const line = linesById.get(demand.id);
    linesById.set(demand.id, {...line, ...createDraftLine(demand, Math.max(line?.qty ?? 0, demand.suggestedQty))});
  }
  return [...linesById.values()];
}
