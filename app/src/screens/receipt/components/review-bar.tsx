import {linesYen, newLine} from '@tsumoreshi/core/editing/lines';
import {
  matchPrintedTotal,
  missingYen,
} from '@tsumoreshi/core/editing/printed-total';
import {formatYen} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Icon} from '../../../components/icon';
import {useBook} from '../../../context/book.context';
import type {Draft} from '../../../features/draft.slice';
import {LinesTotal, TotalBar} from '../../entry/lines/total-bar';
import {PrintedTotalModal} from './printed-total.modal';

interface Props {
  draft: Draft;
  busy: boolean;
  onChange: (change: (current: Draft) => Partial<Draft>) => void;
  onRegister: () => void;
}

/** The lines' total over the printed one, with the warning when they differ. */
export function ReviewBar({
  draft: {lines, printedTotalYen: printedYen},
  busy,
  onChange,
  onRegister,
}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const [correcting, setCorrecting] = useState(false);
  const missing = missingYen(lines, printedYen);
  const agrees = printedYen !== null && missing === 0;
  const tone = agrees ? 'success' : 'warning';

  function adjustTo(yen: number) {
    const blank = {
      ...newLine(uuid(), categoryOf(null, 'expense').id),
      name: t('entry.lines.roles.adjustment'),
    };
    onChange(current => ({
      lines: matchPrintedTotal(current.lines, yen, blank),
    }));
  }

  const warning = printedYen !== null && missing !== 0 && (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2 bg-amber/10 py-1.5 pl-3 pr-2">
      <Icon name="warning" tone="warning" size={18} />
      <AppText variant="note" className="flex-1">
        {t(missing > 0 ? 'entry.review.linesShort' : 'entry.review.linesOver', {
          yen: formatYen(Math.abs(missing)),
        })}
      </AppText>
      <Button
        small
        variant="outline"
        label={t('entry.review.match')}
        onPress={() => adjustTo(printedYen)}
      />
    </View>
  );

  return (
    <TotalBar
      warning={warning}
      action={{label: t('entry.review.register'), busy, onPress: onRegister}}>
      <Pressable
        role="button"
        accessibilityHint={t('entry.review.correctPrinted')}
        onPress={() => setCorrecting(true)}
        className="min-h-11 justify-center active:opacity-60">
        <LinesTotal yen={linesYen(lines)} />
        <View className="flex-row items-center gap-1">
          {agrees && <Icon name="checkmark-circle" tone={tone} size={14} />}
          <AppText variant="action" tone={tone} className="shrink">
            {printedYen === null
              ? t('entry.review.printedUnread')
              : t('entry.review.printed', {yen: formatYen(printedYen)})}
          </AppText>
          <Icon name="create-outline" size={16} />
        </View>
      </Pressable>
      {correcting && (
        <PrintedTotalModal
          yen={printedYen}
          onClose={() => setCorrecting(false)}
          onDone={printedTotalYen => {
            setCorrecting(false);
            onChange(() => ({printedTotalYen}));
          }}
        />
      )}
    </TotalBar>
  );
}
