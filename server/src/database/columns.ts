import {Check, Column, VirtualColumn, type ColumnOptions} from 'typeorm';

/** Millisecond precision, so that a value survives a round trip through Date in a cursor. */
export function TimestampColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column('timestamptz', {precision: 3, ...options});
}

export function CreatedAtColumn(): PropertyDecorator {
  return TimestampColumn({default: () => 'now()'});
}

export function PercentColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({type: 'numeric', precision: 6, scale: 3, ...options});
}

/** Restricts the text column `columnName` to `values`. */
export function CheckOneOf(columnName: string, values: readonly string[]): ClassDecorator {
  return Check(`${columnName} IN (${values.map(value => `'${value}'`).join(', ')})`);
}

/** The sum of `expression` over the rows of `lineTable` that refer to the entity. A query has to select it by name. */
export function LineSumColumn(lineTable: string, foreignKey: string, expression: string): PropertyDecorator {
  return VirtualColumn('bigint', {
    select: false,
    query: alias => `SELECT coalesce(sum(${expression}), 0) FROM ${lineTable} WHERE ${foreignKey} = ${alias}.id`,
  });
}
