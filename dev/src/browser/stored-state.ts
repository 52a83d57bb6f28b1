import type {Day} from '@tsumoreshi/core/dates';
import type {SampleName} from './samples/receipts';

export const CONTROLS_KEY = 'preview.controls.v1';
export const KEYCHAIN_KEY = 'preview.keychain.v1';
export const STORAGE = {database: 'preview-storage', store: 'values'};

export interface HeldReceipt {
  name: SampleName;
  /** Which of its photos is next. The first if left out. */
  photo?: number;
  /** The printed date. Today if left out. */
  day?: Day;
  /** The same seed gives the same bytes. Random if left out. */
  seed?: number;
}

/** The world around the phone, as the panel or a browser test sets it. */
export interface Controls {
  phones: 'one' | 'two';
  network: 'online' | 'offline' | 'slow' | 'refusing' | 'reply-lost';
  camera: 'undecided' | 'granted' | 'refused' | 'broken';
  receipt: HeldReceipt | null;
  /** The rows that any photo is read as, at once. Null for real recognition. */
  recognised: string[] | null;
  barcode: string | null;
  /** How far the server's "now" is from the real time. */
  clockShiftMs: number;
}
