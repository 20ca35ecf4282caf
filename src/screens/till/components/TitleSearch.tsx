import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SearchField} from '../../../components/SearchField';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useLayout} from '../../../hooks/useLayout';
import {useAddTitle} from '../useAddTitle';
import {useTillTitles} from '../useTillTitles';
import {TitleResults} from './TitleResults';

export function TitleSearch() {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const {catalogue} = useShopSync();
  const addTitle = useAddTitle();
  const [query, setQuery] = useState('');
  const results = useTillTitles(query);

  function addTypedCode(code: string) {
    const title = catalogue.getSnapshot().index.findByCode(code);
    if (!title) return;
    addTitle(title);
    setQuery('');
  }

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
      <TitleResults results={results} onSelect={addTitle} />
    </>
  );
}
