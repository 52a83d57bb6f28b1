import type {MedicalKind} from '@tsumoreshi/core/api/medical';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {IconTile, type IconName} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {UnsentBadge} from '../../../components/unsent-badge';
import {useDateText} from '../../../hooks/use-date-text';
import type {Cost} from '../use-medical-year';

export const KIND_ICONS: Record<MedicalKind, IconName> = {
  treatment: 'pulse-outline',
  medicine: 'bandage-outline',
  care: 'heart-outline',
  other: 'ellipsis-horizontal',
};

interface Props {
  cost: Cost;
  onPress: () => void;
}

export function CostCard({cost, onPress}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const {entry, itemName, kind, payee, person, qualifies, reimbursedYen} = cost;
  const details = [
    [dateText.short(entry.date), itemName && payee],
    ...(qualifies ? [[person, t(`medical.kinds.${kind}`)]] : []),
  ].map(line => line.filter(Boolean).join(' · '));

  return (
    <View className="px-4 pb-2">
      <ListCard
        tile={
          <IconTile
            name={KIND_ICONS[kind]}
            tone={qualifies ? 'link' : 'muted'}
          />
        }
        title={itemName || payee || t('medical.noPayee')}
        subtitle={details.join('\n')}
        trailing={
          <View className="items-end gap-0.5">
            <AppText variant="strong" tone={qualifies ? 'ink' : 'muted'}>
              {formatYen(cost.paidYen)}
            </AppText>
            {!qualifies && (
              <Badge icon="eye-off" label={t('medical.leftOut')} />
            )}
            {qualifies && reimbursedYen > 0 && (
              <Badge
                status="success"
                label={t('medical.lessReimbursed', {
                  yen: formatYen(reimbursedYen),
                })}
              />
            )}
            {entry.status !== 'registered' && (
              <UnsentBadge status={entry.status} />
            )}
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}
