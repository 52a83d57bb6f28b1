import type {Period} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/button';
import {ErrorNotice, Notice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {Segments} from '../../components/segments';
import {useToday} from '../../hooks/use-today';
import {useUnsent} from '../../hooks/use-unsent';
import type {ScreenProps} from '../../models/routes';
import {HeroCard} from './components/hero-card';
import {calendarYear, RangeFields} from './components/range-fields';
import {useExport} from './use-export';

export function ExportScreen({navigation}: ScreenProps<'Export'>) {
  const {t} = useTranslation();
  const today = useToday();
  const unsent = useUnsent().count;
  const {exporting, written} = useExport();
  const [range, setRange] = useState<Period | null>(null);
  const file = exporting.data;

  function changeRange(next: Period | null) {
    if (!exporting.isPending) {
      exporting.reset();
      setRange(next);
    }
  }

  return (
    <Screen
      back
      title={t('transfer.export.title')}
      footer={
        <>
          <ErrorNotice error={exporting.error} />
          {file?.entries === 0 && (
            <Notice message={t('transfer.export.empty')} />
          )}
          {file?.shared &&
            (file.importable ? (
              <Notice
                status="success"
                message={t('transfer.export.done', {count: file.entries})}
              />
            ) : (
              <Notice
                status="warning"
                message={t('transfer.export.tooLarge')}
              />
            ))}
          <Button
            icon="share-outline"
            label={
              exporting.isPending && written > 0
                ? t('transfer.export.progress', {entries: written})
                : t('transfer.export.start')
            }
            busy={exporting.isPending}
            disabled={range !== null && range.to < range.from}
            onPress={() => exporting.mutate(range)}
          />
        </>
      }>
      {unsent > 0 && (
        <Notice
          status="warning"
          message={t('transfer.export.unsent', {count: unsent})}
          action={{
            label: t('transfer.export.seeUnsent'),
            onPress: () => navigation.navigate('Unsent'),
          }}
        />
      )}
      <HeroCard
        icon="share-outline"
        title={t('transfer.export.lead')}
        message={t('transfer.export.about')}
      />
      <Segments
        label={t('transfer.export.scope')}
        options={[
          {value: 'whole', label: t('transfer.export.whole')},
          {value: 'range', label: t('transfer.export.range')},
        ]}
        value={range ? 'range' : 'whole'}
        onChange={scope =>
          changeRange(scope === 'whole' ? null : (range ?? calendarYear(today)))
        }
      />
      {range && <RangeFields range={range} onChange={changeRange} />}
      <RowGroup>
        <GroupRow
          icon="checkmark-outline"
          tone="success"
          title={t('transfer.export.holds')}
          note={t('transfer.export.held')}
        />
        <GroupRow
          icon="remove-outline"
          tone="muted"
          title={t('transfer.export.leavesOut')}
          note={t('transfer.export.leftOut')}
        />
      </RowGroup>
    </Screen>
  );
}
