import {useState} from 'react';
import {FormLayout} from '../../components/form/FormLayout';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {PrinterSection} from './components/PrinterSection';
import {ReaderSection} from './components/ReaderSection';
import {ScannerSection} from './components/ScannerSection';

export function DevicesScreen() {
  const [lastCode, setLastCode] = useState<string>();
  return (
    <SettingsPage route="Devices">
      <FormLayout>
        <ReaderSection />
        <PrinterSection />
        <ScannerSection lastCode={lastCode} />
      </FormLayout>
      <HardwareScanner onScan={setLastCode} />
    </SettingsPage>
  );
}
