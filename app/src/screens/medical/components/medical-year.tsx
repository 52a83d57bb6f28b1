import {FlashList} from '@shopify/flash-list';
import {medicalSummary} from '@tsumoreshi/core/medical/summary';
import {foldText} from '@tsumoreshi/core/text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {Notice} from '../../../components/notice';
import {SectionHeading} from '../../../components/section-heading';
import {Segments} from '../../../components/segments';
import {Skeleton} from '../../../components/skeleton';
import type {ShownCategory} from '../../../context/book.context';
import {MissingNotice} from '../../reports/components/missing-notice';
import {CostModal} from '../cost.modal';
import {useMedicalYear, type Cost} from '../use-medical-year';
import {CostCard} from './cost-card';
import {PersonCard} from './person-card';
import {TaxFormExport} from './tax-form-export';
import {TotalCard} from './total-card';

const VIEWS = ['people', 'costs'] as const;

interface Shown {
  view: (typeof VIEWS)[number];
  payee?: string;
}

interface Props {
  year: number;
  health: ShownCategory;
}

export function MedicalYear({year, health}: Props) {
  const {t} = useTranslation();
  const {loaded, lacksEarlier, costs, people} = useMedicalYear(year, health.id);
  const summary = useMemo(() => medicalSummary(costs), [costs]);
  const [{view, payee}, show] = useState<Shown>({view: 'people'});
  const [editing, setEditing] = useState<Cost>();

  if (loaded.state !== 'ready') {
    return (
      <View className="px-4 py-3">
        {loaded.state === 'loading' ? (
          <Skeleton hero />
        ) : (
          <MissingNotice spans={{totals: loaded}} />
        )}
      </View>
    );
  }
  if (costs.length === 0) {
    return (
      <EmptyState
        icon="medkit-outline"
        title={t('medical.emptyTitle', {year})}
        message={t('medical.empty', {category: health.label})}
      />
    );
  }

  const unnamed = costs.filter(({person, qualifies}) => qualifies && !person);
  const listed = costs.filter(
    cost =>
      view === 'costs' &&
      (payee === undefined || foldText(cost.payee) === foldText(payee)),
  );

  return (
    <>
      <FlashList
        data={listed}
        keyExtractor={({entry, lineId}) => `${entry.id}/${lineId}`}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <CostCard cost={item} onPress={() => setEditing(item)} />
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 py-3">
            <TotalCard {...summary} />
            {lacksEarlier && (
              <Notice
                icon="cloud-offline-outline"
                message={t('medical.lacksEarlier', {year: year - 1})}
                action={{label: t('common.retry'), onPress: loaded.refetch}}
              />
            )}
            {unnamed.length > 0 && (
              <Notice
                status="warning"
                icon="person-outline"
                message={t('medical.open', {count: unnamed.length})}
                action={{
                  label: t('medical.fillIn'),
                  onPress: () => setEditing(unnamed[0]),
                }}
              />
            )}
            <Segments
              label={t('medical.view')}
              options={VIEWS.map(value => ({
                value,
                label: t(`medical.views.${value}`),
              }))}
              value={view}
              onChange={chosen => show({view: chosen})}
            />
            {view === 'people' &&
              summary.people.map(person => (
                <PersonCard
                  key={person.name}
                  person={person}
                  onPayee={name => show({view: 'costs', payee: name})}
                />
              ))}
            {payee !== undefined && (
              <SectionHeading title={payee || t('medical.noPayee')}>
                <Button
                  small
                  variant="quiet"
                  label={t('medical.everyPayee')}
                  onPress={() => show({view})}
                />
              </SectionHeading>
            )}
          </View>
        }
        ListFooterComponent={<TaxFormExport year={year} costs={costs} />}
      />
      {editing && (
        <CostModal
          cost={editing}
          people={people}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
