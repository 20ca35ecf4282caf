import {Pressable, ScrollView} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CatalogueTitle} from '../../../services/api';

export function QuickKeys({titles, onSelect}: {titles: CatalogueTitle[]; onSelect: (title: CatalogueTitle) => void}) {
  const {formatMoney} = useFormatters();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-2">
      {titles.map(title => (
        <Pressable
          key={title.id}
          role="button"
          onPress={() => onSelect(title)}
          className="min-w-28 max-w-52 grow rounded-control border border-border bg-surface px-3.5 py-2.5 active:bg-surfaceElevated">
          <Text variant="bodyStrong" numberOfLines={1}>
            {title.title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {title.openPrice ? 'Any price' : formatMoney(title.priceMinor)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
