import type {Measure} from '@tsumoreshi/core/reports/summary';
import type {Tone} from '../../../components/app-text';
import {KIND_LOOKS} from '../../history/components/kind-looks';

export const BAR_COLOURS = {expense: 'link', income: 'success'} as const;

export const measureName = (measure: Measure) =>
  measure === 'balance' ? 'common.balance' : KIND_LOOKS[measure].name;

export function measureTone(measure: Measure, yen: number): Tone {
  if (measure === 'balance') {
    return yen < 0 ? 'danger' : 'link';
  }
  return KIND_LOOKS[measure].tone;
}
