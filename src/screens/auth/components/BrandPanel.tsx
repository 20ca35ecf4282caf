import {View} from 'react-native';
import {BookCover} from '../../../components/BookCover';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {ThemeScope, useTheme} from '../../../theme/ThemeScope';

const SHELF = [
  {book: {title: 'Jane Eyre', author: 'Charlotte Brontë'}, width: 116},
  {book: {title: 'Middlemarch', author: 'George Eliot'}, width: 148},
  {book: {title: 'Moby-Dick', author: 'Herman Melville'}, width: 116},
];

/** `className` sizes the panel. */
export function BrandPanel({className}: {className: string}) {
  const {colors} = useTheme();
  return (
    <View className={className} style={{backgroundColor: colors.navigationBackground}}>
      <ThemeScope scheme="dark" className="flex-1 justify-between p-10">
        <View className="flex-row items-center gap-2">
          <Logo />
          <Text variant="bookHeading">Deckle</Text>
        </View>
        <View className="self-center">
          <View className="flex-row items-end gap-3 px-3">
            {SHELF.map(props => (
              <BookCover key={props.book.title} {...props} />
            ))}
          </View>
          <View className="h-1.5 rounded-full bg-accent" />
        </View>
        <View className="gap-2">
          <Text variant="bookHeading">The whole bookshop, on one counter.</Text>
          <Text color="textSecondary">Till, stock, accounts, ordering and your website.</Text>
        </View>
      </ThemeScope>
    </View>
  );
}
