import type {history as english} from '../en/history';
import type {Japanese} from '../japanese';

export const history: Japanese<typeof english> = {};
