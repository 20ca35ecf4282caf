import {FormLayout} from '../../components/form/FormLayout';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {PrinterSection} from './components/PrinterSection';
import {ReaderSection} from './components/ReaderSection';
import {ScannerSection} from './components/ScannerSection';

export function DevicesScreen() {
  return (
    <SettingsPage route="Devices">
      <FormLayout>
        <ReaderSection />
        <PrinterSection />
        <ScannerSection />
      </FormLayout>
    </SettingsPage>
  );
}
