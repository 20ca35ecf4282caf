import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CardList} from '../../../components/CardList';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {joinDetails} from '../../../utils/text';

interface ReportTableProps {
  /** The first column names the row. The last holds its main figure. */
  columns: string[];
  rows: string[][];
  /** Scrolls with the rows, above them. */
  header: ReactElement;
  emptyState?: ReactElement;
}

function TableRow({cells, isHeading}: {cells: string[]; isHeading: boolean}) {
  return cells.map((cell, columnIndex) => (
    <Text
      key={columnIndex}
      variant={isHeading ? 'overline' : columnIndex === cells.length - 1 ? 'bodyStrong' : 'body'}
      color={isHeading ? 'textSecondary' : 'text'}
      isTabular={columnIndex > 0}
      className={columnIndex === 0 ? 'flex-1' : 'flex-1 text-right'}>
      {cell}
    </Text>
  ));
}

const NO_BREAK_SPACE = '\u00A0';

function StackedRow({cells, columns}: {cells: string[]; columns: string[]}) {
  if (cells === columns) return <TableRow isHeading cells={[...cells.slice(0, 1), ...cells.slice(-1)]} />;
  const details = cells.map((cell, index) => `${columns[index]} ${cell}`.replaceAll(' ', NO_BREAK_SPACE)).slice(1, -1);
  return (
    <>
      <View className="flex-1">
        <Text variant="bodyMedium">{cells[0]}</Text>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(...details)}
        </Text>
      </View>
      <Text variant="bodyStrong" isTabular>
        {cells.at(-1)}
      </Text>
    </>
  );
}

/** A table of formatted figures. On a phone, the middle columns move under the first. */
export function ReportTable({columns, rows, header, emptyState}: ReportTableProps) {
  const {isPhone} = useLayout();
  const shownRows = rows.length === 0 ? rows : [columns, ...rows];
  return (
    <CardList
      items={shownRows.map((cells, rowIndex) => ({id: String(rowIndex), cells}))}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={emptyState}
      renderRow={({cells}) => (
        <View
          accessible
          aria-label={
            cells === columns
              ? undefined
              : cells.map((cell, columnIndex) => `${columns[columnIndex]} ${cell}`).join(', ')
          }
          className="min-h-12 flex-row items-center gap-3 px-5 py-2">
          {isPhone ? (
            <StackedRow cells={cells} columns={columns} />
          ) : (
            <TableRow cells={cells} isHeading={cells === columns} />
          )}
        </View>
      )}
    />
  );
}
