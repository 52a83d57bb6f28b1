import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Card} from '../../../components/card';
import {CategoryTile} from '../../../components/category-tile';
import {Icon} from '../../../components/icon';
import type {ShownCategory} from '../../../context/book.context';

interface Props {
  category: ShownCategory;
  onEdit: () => void;
  /** Moves it one place, for those who cannot drag. */
  onStep: (step: number) => void;
}

export function CategoryRow({category, onEdit, onStep}: Props) {
  const {t} = useTranslation();
  return (
    <Card className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onEdit}
        accessibilityActions={(['up', 'down'] as const).map(name => ({
          name,
          label: t(`settings.categories.${name}`),
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          onStep(nativeEvent.actionName === 'up' ? -1 : 1)
        }
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-60">
        <CategoryTile category={category} />
        <AppText
          variant="strong"
          tone={category.hidden ? 'muted' : 'ink'}
          className="flex-1">
          {category.label}
        </AppText>
        {category.hidden && (
          <Badge
            icon="eye-off-outline"
            label={t('settings.categories.hidden')}
          />
        )}
      </Pressable>
      <Sortable.Handle>
        <View
          testID={`drag ${category.label}`}
          className="h-14 w-14 items-center justify-center">
          <Icon name="reorder-three" tone="muted" size={26} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}
