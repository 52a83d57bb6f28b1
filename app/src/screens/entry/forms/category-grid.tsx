import type {Kind} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {useOfferedCategories} from '../../../components/category-picker';
import {categoryIcon} from '../../../components/category-tile';
import {Icon} from '../../../components/icon';

interface Props {
  kind: Kind;
  value: string | null;
  onChange: (categoryId: string) => void;
}

// Any narrower, and "Uncategorised" no longer fits a quarter of the row.
const FOUR_COLUMN_WIDTH = 375;

/** Denser than chips, so that the starter categories and the keypad fit on one screen. */
export function CategoryGrid({kind, value, onChange}: Props) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const column = width / fontScale >= FOUR_COLUMN_WIDTH ? 'w-1/4' : 'w-1/3';
  const offered = useOfferedCategories(kind, value);
  return (
    <View
      role="radiogroup"
      aria-label={t('common.category')}
      className="-m-[3px] flex-row flex-wrap">
      {offered.map(({id, label, icon, hex}) => {
        const chosen = id === value;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(id)}
            className={`p-[3px] active:opacity-70 ${column}`}>
            <View
              className={`min-h-[42px] grow items-center justify-center rounded-[10px] py-0.5 ${chosen ? 'bg-accent' : 'bg-rule/60'}`}>
              {chosen ? (
                <Icon name="checkmark-circle" tone="white" size={18} />
              ) : (
                <Icon name={categoryIcon(icon)} hex={hex} size={18} />
              )}
              <AppText
                variant="tag"
                tone={chosen ? 'white' : 'ink'}
                className="max-w-full text-center">
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
