import type {MedicalSummary} from '@tsumoreshi/core/medical/summary';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {Icon, IconTile} from '../../../components/icon';
import {ListRow} from '../../../components/list-card';

interface Props {
  person: MedicalSummary['people'][number];
  onPayee: (name: string) => void;
}

export function PersonCard({person, onPayee}: Props) {
  const {t} = useTranslation();
  const title = person.name || t('medical.noPerson');
  const total = formatYen(person.netYen);
  return (
    <Card>
      <View accessible role="group" aria-label={`${title} ${total}`}>
        <ListRow
          tile={
            <IconTile
              round
              name="person-outline"
              tone={person.name ? 'link' : 'warning'}
            />
          }
          title={title}
          trailing={<AppText variant="heading">{total}</AppText>}
        />
      </View>
      {person.payees.map(({name, costs, netYen, reimbursedYen}) => (
        <Pressable
          key={name}
          role="button"
          onPress={() => onPayee(name)}
          className="mx-3 min-h-12 flex-row items-center gap-2 border-t border-rule py-2 active:opacity-60">
          <View className="flex-1">
            <AppText variant="row">{name || t('medical.noPayee')}</AppText>
            <AppText variant="note" tone="muted">
              {t('medical.count', {count: costs.length})}
              {reimbursedYen > 0 &&
                ` · ${t('medical.lessReimbursed', {yen: formatYen(reimbursedYen)})}`}
            </AppText>
          </View>
          <AppText variant="action">{formatYen(netYen)}</AppText>
          <Icon name="chevron-forward" tone="muted" size={16} />
        </Pressable>
      ))}
    </Card>
  );
}
