import {useMemo, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SearchSelectField} from '../../../components/form/SearchSelectField';
import {Sheet} from '../../../components/Sheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useClientId} from '../../../hooks/useClientId';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useCreateStocktakeMutation, type Stocktake} from '../../../services/api';
import {getStocktakeName} from '../getStocktakeName';

interface StartStocktakeSheetProps {
  onStart: (stocktake: Stocktake) => void;
  onClose: () => void;
}

export function StartStocktakeSheet({onStart, onClose}: StartStocktakeSheetProps) {
  const catalogue = useCatalogue();
  const clientId = useClientId();
  const offlineReason = useOfflineReason();
  const [createStocktake] = useCreateStocktakeMutation();
  const [location, setLocation] = useState('');
  const options = useMemo(() => {
    const locations = new Set(['', ...catalogue.index.titles.map(title => (title.trackStock ? title.location : ''))]);
    return [...locations]
      .sort(new Intl.Collator().compare)
      .map(value => ({value, label: getStocktakeName({location: value})}));
  }, [catalogue]);
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => onStart(await createStocktake({createStocktakeBody: {clientId, location}}).unwrap()),
    {errorDisplay: 'inline'},
  );

  return (
    <Sheet
      title="New stocktake"
      onClose={onClose}
      footer={
        <Button label="Start counting" isLoading={isRunning} disabledReason={offlineReason} onPress={runAction} />
      }>
      <SearchSelectField
        label="What to count"
        hint="Stock doesn’t change until a manager posts the count."
        options={options}
        value={location}
        onChange={setLocation}
      />
      <Banner message={errorMessage} />
    </Sheet>
  );
}
