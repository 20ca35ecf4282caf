import type {ReactElement} from 'react';
import {FlatList, View, type FlatListProps} from 'react-native';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list drawn as one rounded card that is as tall as its rows. */
export function CardList<Item extends {id: string}>({items, renderRow, ...props}: CardListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow pb-6"
      renderItem={({item, index}) => (
        <View
          className={`overflow-hidden border-x border-b border-border bg-surface ${index === 0 ? 'rounded-t-card border-t' : ''} ${index === items.length - 1 ? 'rounded-b-card' : ''}`}>
          {renderRow(item)}
        </View>
      )}
      {...props}
    />
  );
}
