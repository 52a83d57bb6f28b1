import type {settings as english} from '../en/settings';
import type {Japanese} from '../japanese';

export const settings: Japanese<typeof english> = {};
