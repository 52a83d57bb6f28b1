import {expose} from 'comlink';
import {decodeBarcode, encodeBarcode} from './barcodes';
import {recogniseText} from './text';

const vision = {decodeBarcode, encodeBarcode, recogniseText};

export type Vision = typeof vision;

expose(vision);
