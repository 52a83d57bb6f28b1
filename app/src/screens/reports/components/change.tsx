import {formatYen} from '@tsumoreshi/core/money';
import type {Measure} from '@tsumoreshi/core/reports/summary';
import {AppText} from '../../../components/app-text';

interface Props {
  /** Nothing is drawn without one. */
  yen: number | null | undefined;
  /** Colours the change as good or bad for that measure. */
  measure?: Measure;
  variant?: 'note' | 'strong';
  className?: string;
}

export function Change({yen, measure, variant = 'note', className}: Props) {
  if (typeof yen !== 'number') {
    return null;
  }
  const isWorse = measure === 'expense' ? yen > 0 : yen < 0;
  const tone = isWorse ? 'warning' : 'success';
  const sign = yen === 0 ? '±' : '+';
  return (
    <AppText
      variant={variant}
      tone={measure && yen !== 0 ? tone : 'muted'}
      className={className}>
      {(yen < 0 ? '' : sign) + formatYen(yen)}
    </AppText>
  );
}
