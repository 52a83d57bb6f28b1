import {addDays} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {formatYen} from '@tsumoreshi/core/money';
import {netYen} from '@tsumoreshi/core/pile/net-yen';
import {combineOutcomes} from '@tsumoreshi/core/points/combine-outcomes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {Card} from '../../components/card';
import {IconTile} from '../../components/icon';
import {ListCard} from '../../components/list-card';
import {RowGroup} from '../../components/row-group';
import {useEntries} from '../../hooks/use-entries';
import {useRegistrations} from '../../hooks/use-registrations';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {PileNotice} from '../pile/components/pile-notice';
import {BatchRow} from './components/batch-row';
import {QueueNotice} from './components/queue-notice';
import {ResultNews} from './components/result-news';
import {ResultPage} from './components/result-page';

const STATUSES = ['registered', 'queued', 'failed'] as const;

export function PileResultScreen({route}: ScreenProps<'PileResult'>) {
  const {t} = useTranslation();
  const {entryIds} = route.params;
  const [day] = useState(useToday());
  const registrationOf = useRegistrations();
  const entries = useEntries({
    from: addDays(day, -LIMITS.receiptAgeDays),
    to: day,
  }).entries.filter(({id}) => entryIds.includes(id));
  const idsWith = (wanted: (typeof STATUSES)[number]) =>
    entryIds.filter(entryId =>
      entries.some(({id, status}) => id === entryId && status === wanted),
    );
  const [title, ...others] = STATUSES.flatMap(status => {
    const count = idsWith(status).length;
    return count > 0 ? t(`pile.result.${status}`, {count}) : [];
  });
  const isWhole = idsWith('registered').length === entries.length;
  const [nextToSend] = idsWith('queued');
  const outcome = combineOutcomes(
    entries.flatMap(({id}) => registrationOf(id).points ?? []),
  );

  return (
    <ResultPage mode="pile" hasFailure={idsWith('failed').length > 0}>
      <View aria-live="polite" className="gap-3">
        {title && (
          <ListCard
            tile={
              <IconTile
                name={isWhole ? 'checkmark-done' : 'cloud-upload-outline'}
                tone={isWhole ? 'success' : 'warning'}
              />
            }
            title={title}
            subtitle={others.join(' · ')}
            trailing={
              <AppText variant="heading">{formatYen(netYen(entries))}</AppText>
            }
          />
        )}
        <PileNotice go="replace" />
        {nextToSend ? (
          <Card hero>
            <QueueNotice
              key={nextToSend}
              entryId={nextToSend}
              note={t('pile.result.queuedNote')}
            />
          </Card>
        ) : (
          outcome && <ResultNews entryIds={entryIds} outcome={outcome} />
        )}
      </View>
      {entries.length > 0 && (
        <RowGroup title={t('entry.result.booked')}>
          {entries.map(entry => (
            <BatchRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
    </ResultPage>
  );
}
