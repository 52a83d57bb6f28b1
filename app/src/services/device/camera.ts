import type {ComponentType, Ref} from 'react';
import type {Picture} from './files';

export interface CameraAccess {
  status: 'undecided' | 'granted' | 'refused';
  request: () => Promise<void>;
}

export interface Shutter {
  capture(): Promise<Picture>;
}

/** A live picture that fills its parent. */
export interface ViewfinderProps {
  active: boolean;
  torch: boolean;
  /** The phone has no camera, or it would not start. */
  onUnavailable: () => void;
}

export interface Camera {
  /** The permission, which the barcode scanner shares. Follows changes made in the phone's settings. */
  useAccess: () => CameraAccess;
  Viewfinder: ComponentType<ViewfinderProps & {ref: Ref<Shutter>}>;
}
