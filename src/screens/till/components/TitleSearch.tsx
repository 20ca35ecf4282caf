import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {normalizeIsbn} from '#domain/barcodes';
import {Button} from '../../../components/Button';
import {SearchField} from '../../../components/SearchField';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useLayout} from '../../../hooks/useLayout';
import {useScanToBasket} from '../../../hooks/useScanToBasket';
import type {CatalogueTitle} from '../../../services/api';
import {useAddTitle} from '../useAddTitle';
import {useTillTitles} from '../useTillTitles';
import {TitleResults} from './TitleResults';

const EAN_LENGTH = 13;

export function TitleSearch() {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const {catalogue} = useShopSync();
  const addTitle = useAddTitle();
  const scanToBasket = useScanToBasket();
  const [query, setQuery] = useState('');
  const results = useTillTitles(query);

  /** While this field has the focus, a hardware scanner types into it, after any text already there. */
  function addTypedCode(text: string) {
    const {index} = catalogue.getSnapshot();
    const code = [text, text.slice(-EAN_LENGTH)].find(input => index.findByCode(input) ?? normalizeIsbn(input));
    if (code === undefined) return;
    scanToBasket(code);
    setQuery('');
  }

  const selectTitle = useCallback(
    (title: CatalogueTitle) => {
      // Returns the focus to the hardware scanner.
      Keyboard.dismiss();
      addTitle(title);
    },
    [addTitle],
  );

  return (
    <>
      <View className="flex-row items-center gap-3">
        <SearchField
          className="flex-1"
          placeholder="Title, author or ISBN"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={event => addTypedCode(event.nativeEvent.text)}
        />
        <Button
          variant="tinted"
          icon="barcode-scan"
          label="Scan"
          isIconOnly={!isWide}
          onPress={() => navigation.navigate('Scan')}
        />
      </View>
      <TitleResults results={results} onSelect={selectTitle} />
    </>
  );
}
