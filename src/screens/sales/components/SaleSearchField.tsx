import {HardwareScanner} from '../../../components/scanner/HardwareScanner';
import {ScanButton} from '../../../components/scanner/ScanButton';
import {SearchField} from '../../../components/SearchField';
import type {SaleSearch} from '../useSaleSearch';

export function SaleSearchField({search: {query, setQuery, submitCode}}: {search: SaleSearch}) {
  return (
    <>
      <SearchField
        placeholder="Receipt, title or customer"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={event => submitCode(event.nativeEvent.text)}
        trailing={<ScanButton onScan={submitCode} />}
      />
      <HardwareScanner onScan={submitCode} />
    </>
  );
}
