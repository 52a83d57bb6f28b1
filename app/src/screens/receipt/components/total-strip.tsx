import {
  isMismatch,
  missingYen,
  printedReadings,
  withPrintedTotal,
} from '@tsumoreshi/core/editing/printed-total';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Icon} from '../../../components/icon';
import type {Action} from '../../../components/status';
import type {Draft, DraftChange} from '../../../models/draft';
import {PaperCrop} from '../../entry/photo/paper-crop';
import {useAdjusting} from '../use-adjusting';

interface StripProps {
  warns: boolean;
  message: string;
  actions: Action[];
}

function Strip({warns, message, actions}: StripProps) {
  const isChoice = actions.length > 1;
  return (
    <View
      aria-live="polite"
      className={`gap-2 px-2 ${isChoice ? 'py-2' : 'flex-row items-center py-1.5'} ${warns ? 'bg-amber/10' : 'bg-raised'}`}>
      <View
        className={`flex-row items-center gap-2 pl-1 ${isChoice ? '' : 'flex-1'}`}>
        {warns && <Icon name="warning" tone="warning" size={18} />}
        <AppText variant="note" className="flex-1">
          {message}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        {actions.map(action => (
          <Button
            key={action.label}
            small
            variant="outline"
            className={isChoice ? 'flex-1' : ''}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

interface Props {
  draft: Draft;
  onChange: (change: DraftChange) => void;
}

/** What is still open about the total: first what the paper prints, then whether the lines come to it. */
export function TotalStrip({draft, onChange}: Props) {
  const {t} = useTranslation();
  const adjusted = useAdjusting();
  const readings = printedReadings(draft);
  const [printedYen] = readings;
  const missing = missingYen(draft);
  if (printedYen === undefined) {
    return null;
  }
  if (readings.length > 1 || (draft.totalDoubted && !isMismatch(draft))) {
    const isChoice = readings.length > 1;
    const frame = draft.frames?.total;
    return (
      <>
        {frame && (
          <View className="bg-amber/10 px-2 pt-2">
            <PaperCrop slim frame={frame} />
          </View>
        )}
        <Strip
          warns
          message={t(isChoice ? 'entry.total.which' : 'entry.total.doubted')}
          actions={readings.map(yen => ({
            label: isChoice ? formatYen(yen) : t('entry.total.confirm'),
            onPress: () => onChange(current => withPrintedTotal(current, yen)),
          }))}
        />
      </>
    );
  }
  const mismatch = missing > 0 ? 'linesShort' : 'linesOver';
  return (
    missing !== 0 && (
      <Strip
        warns={isMismatch(draft)}
        message={t(
          `entry.review.${isMismatch(draft) ? mismatch : 'rounding'}`,
          {yen: formatYen(Math.abs(missing))},
        )}
        actions={[
          {
            label: t('entry.review.match'),
            onPress: () => onChange(current => adjusted(current, printedYen)),
          },
        ]}
      />
    )
  );
}
