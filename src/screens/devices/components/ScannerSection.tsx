import {FormSection} from '../../../components/form/FormLayout';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';

export function ScannerSection({lastCode}: {lastCode: string | undefined}) {
  return (
    <FormSection title="Barcode scanner">
      <ListRow
        isFlush
        title={lastCode ? 'Your scanner works' : 'Scan any barcode to test'}
        subtitle={lastCode ? `It read ${lastCode}` : 'A USB or Bluetooth scanner in keyboard mode needs no setup.'}
        leading={<IconTile icon="barcode-scan" tone={lastCode ? 'success' : 'neutral'} size={48} />}
      />
    </FormSection>
  );
}
