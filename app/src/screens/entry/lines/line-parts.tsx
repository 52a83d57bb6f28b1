import {lineYen, type Line} from '@tsumoreshi/core/api/lines';
import {formatYen} from '@tsumoreshi/core/money';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {CategoryTile} from '../../../components/category-tile';
import {Icon} from '../../../components/icon';
import type {ShownCategory} from '../../../context/book.context';

export interface LinePlace {
  first: boolean;
  last: boolean;
}

interface Props {
  line: Line;
  category: ShownCategory;
}

const ROLE_ICONS = {
  discount: 'pricetag-outline',
  tax: 'calculator-outline',
  adjustment: 'swap-vertical-outline',
} as const;

/** A list draws only the rows in view, so each row draws its own slice of their card. */
export function CardSlice({
  first,
  last,
  children,
}: PropsWithChildren<LinePlace>) {
  return (
    <View
      className={`overflow-hidden border-x border-edge bg-card ${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card border-b' : ''}`}>
      {!first && <View className="h-px bg-rule" />}
      {children}
    </View>
  );
}

export function LineMark({line: {role, parentLineId}, category}: Props) {
  return (
    <View className="min-h-11 w-12 items-center justify-center">
      {role === 'item' ? (
        <CategoryTile category={category} size={32} />
      ) : (
        <Icon
          name={parentLineId ? 'return-down-forward-outline' : ROLE_ICONS[role]}
          tone="muted"
          size={18}
        />
      )}
    </View>
  );
}

/** `note` follows the line's details, and children go below them. */
export function LineText({
  line,
  category,
  note,
  children,
}: PropsWithChildren<Props & {note?: string}>) {
  const {t} = useTranslation();
  const {role, name, quantity, unitPriceYen, taxRate} = line;
  const yen = lineYen(line);
  const details = [
    role === 'item' ? category.label : t(`entry.lines.roles.${role}`),
    role === 'tax' &&
      taxRate !== null &&
      !name.includes(`${taxRate}%`) &&
      `${taxRate}%`,
    quantity > 1 && `${formatYen(unitPriceYen)}×${quantity}`,
    note,
  ].filter(detail => detail && detail !== name);
  return (
    // A very large amount takes a row of its own, instead of the name's width.
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="min-w-20 flex-1">
        <AppText variant="action">{name}</AppText>
        {details.length > 0 && (
          <AppText variant="note" tone="muted">
            {details.join(' · ')}
          </AppText>
        )}
        {children}
      </View>
      <AppText variant="strong" tone={yen < 0 ? 'success' : 'ink'}>
        {formatYen(yen)}
      </AppText>
    </View>
  );
}
