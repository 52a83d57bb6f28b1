import {linesYen} from '@tsumoreshi/core/editing/lines';
import {formatYen} from '@tsumoreshi/core/money';
import type {Draft} from '../../../features/draft.slice';

export const draftSummary = ({storeName, lines}: Draft): string =>
  [formatYen(linesYen(lines)), storeName.trim()].filter(Boolean).join(' · ');
