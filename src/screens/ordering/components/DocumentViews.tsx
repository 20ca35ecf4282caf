import type {ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {Badge, type StatusBadge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {DetailHeading} from '../../../components/DetailHeading';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {SectionLabel} from '../../../components/SectionLabel';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {LineTitle} from '../../../services/api';
import {formatCount, joinDetails} from '../../../utils/text';

interface DocumentRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  badge: StatusBadge;
  amount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function DocumentRow({icon, badge, amount, ...rowProps}: DocumentRowProps) {
  const {isPhone} = useLayout();
  return (
    <ListRow
      {...rowProps}
      leading={!isPhone && <IconTile icon={icon} tone={badge.tone} size={44} />}
      trailing={
        <View className={isPhone ? 'flex-col-reverse items-end gap-1' : 'flex-row items-center gap-3'}>
          <Badge {...badge} />
          <Money amount={amount} className="min-w-20 text-right" />
        </View>
      }
    />
  );
}

interface DocumentDetailProps<Line> {
  heading: string;
  subheading: string;
  badge: StatusBadge;
  lines: Line[];
  renderQty: (line: Line) => ReactNode;
  /** Figures and actions, between the heading and the lines. */
  children: ReactNode;
}

/** The detail pane of a purchase order or supplier return. */
export function DocumentDetail<Line extends {title: LineTitle; unitCost: number}>(props: DocumentDetailProps<Line>) {
  const {heading, subheading, badge, lines, renderQty, children} = props;
  const {formatMoney} = useFormatters();
  return (
    <FlatList
      data={lines}
      keyExtractor={line => line.title.id}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-6"
      ListHeaderComponent={
        <View className="gap-4 pb-1">
          <DetailHeading title={heading} subtitle={subheading} badge={badge} />
          {children}
          <SectionLabel label={formatCount(lines.length, 'title')} />
        </View>
      }
      renderItem={({item}) => (
        <ListRow
          isFlush
          title={item.title.title}
          titleVariant="bookTitle"
          subtitle={joinDetails(`${formatMoney(item.unitCost)} each`, item.title.author, item.title.location)}
          leading={<BookCover book={item.title} width={34} />}
          trailing={renderQty(item)}
        />
      )}
    />
  );
}
