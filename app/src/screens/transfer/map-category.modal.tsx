import type {CategoryMapping} from '@tsumoreshi/core/csv/category-mapping';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CategoryChips} from '../../components/category-picker';
import {categoryIcon} from '../../components/category-tile';
import {Chip} from '../../components/chip';
import {Field} from '../../components/field';
import {Notice} from '../../components/notice';
import {Sheet} from '../../components/sheet';

interface Props {
  mapping: CategoryMapping;
  /** Whether the book has room for that proposal. */
  fits: (proposalId: string) => boolean;
  onPick: (targetId: string) => void;
  onClose: () => void;
}

export function MapCategoryModal({mapping, fits, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const {source, proposal, targetId} = mapping;
  const name = source.name || t('transfer.import.noCategory');
  return (
    <Sheet
      icon="pricetags-outline"
      title={t('transfer.import.mapTitle', {name})}
      onClose={onClose}>
      {proposal &&
        (fits(proposal.id) ? (
          <Field label={t('transfer.import.asNew')}>
            <View className="flex-row">
              <Chip
                label={proposal.name}
                icon={categoryIcon(proposal.icon)}
                selected={proposal.id === targetId}
                onPress={() => onPick(proposal.id)}
              />
            </View>
          </Field>
        ) : (
          <Notice
            message={t('errors.codes.too_many_categories', {
              categories: LIMITS.categories,
            })}
          />
        ))}
      <Field label={t('transfer.import.asOwn')}>
        <CategoryChips kind={source.kind} value={targetId} onChange={onPick} />
      </Field>
    </Sheet>
  );
}
