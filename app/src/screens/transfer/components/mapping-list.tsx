import {
  categoriesToMake,
  type CategoryMapping,
} from '@tsumoreshi/core/csv/category-mapping';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {categoryIcon} from '../../../components/category-tile';
import {Icon, IconTile} from '../../../components/icon';
import {useBook} from '../../../context/book.context';
import {MapCategoryModal} from '../map-category.modal';
import {GrowingGroup} from './growing-group';

interface RowProps {
  mapping: CategoryMapping;
  onPress: () => void;
}

function MappingRow({mapping, onPress}: RowProps) {
  const {t} = useTranslation();
  const {source, entries, proposal, targetId} = mapping;
  const own = useBook().categoryOf(targetId, source.kind);
  const isNew = proposal?.id === targetId;
  const target = isNew
    ? {label: proposal.name, icon: proposal.icon, hex: undefined}
    : own;
  const from = source.name || t('transfer.import.noCategory');
  const count = t('transfer.entries', {count: entries});
  const detail =
    source.kind === 'income' ? `${t('common.income')} · ${count}` : count;
  const badge = t('transfer.import.isNew');
  const to = isNew ? `${target.label} (${badge})` : target.label;

  return (
    <Pressable
      role="button"
      aria-label={t('transfer.import.mapping', {from, detail, to})}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 py-2.5 pl-3 pr-2 active:opacity-60">
      <View className="flex-1">
        <AppText>{from}</AppText>
        <AppText variant="note" tone="muted">
          {detail}
        </AppText>
      </View>
      <Icon name="arrow-forward" tone="muted" size={16} />
      <IconTile name={categoryIcon(target.icon)} hex={target.hex} size={32} />
      <View className="flex-1 items-start gap-0.5">
        <AppText variant="action" className="max-w-full">
          {target.label}
        </AppText>
        {isNew && <Badge label={badge} />}
      </View>
      <Icon name="chevron-down" tone="muted" size={18} />
    </Pressable>
  );
}

interface Props {
  mappings: CategoryMapping[];
  onChange: (mappings: CategoryMapping[]) => void;
}

export function MappingList({mappings, onChange}: Props) {
  const {t} = useTranslation();
  const room = LIMITS.categories - useBook().categories.length;
  const [open, setOpen] = useState<CategoryMapping | null>(null);
  const withTarget = (targetId: string) =>
    mappings.map(each => (each === open ? {...each, targetId} : each));

  return (
    <View className="gap-2">
      <GrowingGroup
        title={t('transfer.import.categories')}
        items={mappings.filter(({entries}) => entries > 0)}
        atFirst={40}>
        {mapping => (
          <MappingRow
            key={mapping.source.kind + mapping.source.name}
            mapping={mapping}
            onPress={() => setOpen(mapping)}
          />
        )}
      </GrowingGroup>
      <AppText variant="note" tone="muted" className="px-1">
        {t(
          `transfer.import.${mappings[0]?.source.isShop ? 'shopHint' : 'mapHint'}`,
        )}
      </AppText>
      {open && (
        <MapCategoryModal
          mapping={open}
          fits={id => categoriesToMake(withTarget(id)).length <= room}
          onPick={id => {
            setOpen(null);
            onChange(withTarget(id));
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
