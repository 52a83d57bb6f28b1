import type {ComponentType} from 'react';
import type {ViewfinderProps} from './camera';

export interface ScannerProps extends ViewfinderProps {
  /** Called for every frame that shows an EAN-13, EAN-8 or UPC-A code. */
  onCode: (digits: string) => void;
}

export interface Scanner {
  Viewfinder: ComponentType<ScannerProps>;
}
