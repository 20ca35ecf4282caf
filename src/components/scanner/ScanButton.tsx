import {useState} from 'react';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {CameraScanner} from './CameraScanner';

/** An icon button that opens the camera for one barcode, for example to fill a search field. */
export function ScanButton({onScan}: {onScan: (code: string) => void}) {
  const [isOpen, setIsOpen] = useState(false);

  function submitCode(code: string) {
    setIsOpen(false);
    onScan(code);
  }

  return (
    <>
      <Button variant="ghost" isIconOnly icon="barcode-scan" label="Scan a barcode" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet hasList title="Scan" onClose={() => setIsOpen(false)}>
          <CameraScanner onScan={submitCode} />
        </Sheet>
      )}
    </>
  );
}
