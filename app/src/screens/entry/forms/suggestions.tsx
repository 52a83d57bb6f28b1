import type {Kind} from '@tsumoreshi/core/api/fields';
import {formatYen} from '@tsumoreshi/core/money';
import type {ShopHabit} from '@tsumoreshi/core/suggestions/shop-habits';
import type {UsualPurchase} from '@tsumoreshi/core/suggestions/usual-purchases';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, ScrollView} from 'react-native';
import {AppText} from '../../../components/app-text';
import {categoryIcon} from '../../../components/category-tile';
import {Icon} from '../../../components/icon';
import {useBook, type ShownCategory} from '../../../context/book.context';

interface ChipProps {
  category: ShownCategory;
  name: string;
  detail: string;
  onPress: () => void;
}

function Suggestion({category, name, detail, onPress}: ChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${name} ${detail}`.trim()}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-edge bg-card px-3.5 active:opacity-60">
      <Icon name={categoryIcon(category.icon)} size={17} hex={category.hex} />
      <AppText variant="action">{name}</AppText>
      {detail !== '' && (
        <AppText variant="action" tone="link">
          {detail}
        </AppText>
      )}
    </Pressable>
  );
}

interface Props {
  kind: Kind;
  shops: readonly ShopHabit[];
  purchases: readonly UsualPurchase[];
  onShop: (name: string) => void;
  onPurchase: (purchase: UsualPurchase) => void;
}

/** The shops that match what is being typed, or else the usual purchases. They share a row, so the keys stay put. */
export function Suggestions({
  kind,
  shops,
  purchases,
  onShop,
  onPurchase,
}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const shopChips = shops.map(({name, categoryId}): ChipProps => {
    const category = categoryOf(categoryId, kind);
    return {
      category,
      name,
      detail: category.label,
      onPress: () => onShop(name),
    };
  });
  const purchaseChips = purchases.map((purchase): ChipProps => {
    const {storeName, memo, totalYen} = purchase;
    const category = categoryOf(purchase.categoryId, kind);
    return {
      category,
      name: storeName ?? (memo || category.label),
      detail: totalYen === null ? '' : formatYen(totalYen),
      onPress: () => onPurchase(purchase),
    };
  });
  const [chips, label] =
    shopChips.length > 0
      ? [shopChips, t('forms.manual.suggested')]
      : [purchaseChips, t('forms.manual.usual')];

  return (
    chips.length > 0 && (
      <ScrollView
        // Each row starts at its left end.
        key={label}
        horizontal
        role="group"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1"
        contentContainerClassName="gap-2 px-4">
        {chips.map((chip, at) => (
          <Suggestion key={at} {...chip} />
        ))}
      </ScrollView>
    )
  );
}
