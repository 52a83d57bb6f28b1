import {linesYen} from '@tsumoreshi/core/editing/lines';
import {
  isMismatch,
  missingYen,
  withPrintedTotal,
} from '@tsumoreshi/core/editing/printed-total';
import {formatYen} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import type {Draft, DraftChange} from '../../../models/draft';
import {LinesTotal, TotalBar} from '../../entry/lines/total-bar';
import {PrintedTotalModal} from './printed-total.modal';
import {TotalStrip} from './total-strip';

interface Props {
  draft: Draft;
  busy: boolean;
  onChange: (change: DraftChange) => void;
  onRegister: () => void;
}

/** The lines' total over the printed one. Only an exact and undoubted match gets the tick. */
export function ReviewBar({draft, busy, onChange, onRegister}: Props) {
  const {t} = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const {lines, refund, totalDoubted, printedTotalYen: printedYen} = draft;
  const warns = printedYen === null || totalDoubted || isMismatch(draft);
  const agrees = !warns && missingYen(draft) === 0;
  const tone = (warns && 'warning') || (agrees && 'success') || 'muted';

  return (
    <TotalBar
      strip={<TotalStrip draft={draft} onChange={onChange} />}
      action={{label: t('entry.review.register'), busy, onPress: onRegister}}>
      <Pressable
        role="button"
        accessibilityHint={t('entry.review.correctPrinted')}
        onPress={() => setCorrecting(true)}
        className="min-h-11 justify-center active:opacity-60">
        <LinesTotal yen={linesYen(lines)} refund={refund} />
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
          title={t('entry.review.printedTitle')}
          hint={t('entry.review.printedHint')}
          confirmLabel={t('common.done')}
          yen={printedYen}
          frame={draft.frames?.total}
          onClose={() => setCorrecting(false)}
          onDone={yen => {
            setCorrecting(false);
            onChange(current => withPrintedTotal(current, yen));
          }}
        />
      )}
    </TotalBar>
  );
}
