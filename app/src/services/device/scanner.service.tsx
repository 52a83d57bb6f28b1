import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import {BackCamera} from './back-camera';
import type {Scanner, ScannerProps} from './scanner';

// A new array would restart the camera on every render.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a'];

function Viewfinder({onCode, ...view}: ScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onCode(barcode.rawValue);
      }
    },
    // This is about one frame, and the next is on its way.
    onError: () => undefined,
  });
  return <BackCamera output={output} {...view} />;
}

export const scanner: Scanner = {Viewfinder};
