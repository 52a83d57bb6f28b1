import type {entry as english} from '../en/entry';
import type {Japanese} from '../japanese';

export const entry: Japanese<typeof english> = {};
