import type {Kind} from '@tsumoreshi/core/api/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {KindSegments} from '../../components/kind-segments';
import {ErrorNotice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useBook, type ShownCategory} from '../../context/book.context';
import {useOrderCategories} from '../../hooks/use-categories';
import {CategoryModal} from './category.modal';
import {CategoryRow} from './components/category-row';

export function CategoryListScreen() {
  const {t} = useTranslation();
  const [kind, setKind] = useState<Kind>('expense');
  const [editing, setEditing] = useState<{category?: ShownCategory} | null>(
    null,
  );
  const categories = useBook().categories.filter(
    category => category.kind === kind,
  );
  const order = useOrderCategories();
  const scroller = useAnimatedRef<Animated.ScrollView>();

  function move(from: number, to: number) {
    if (to !== from && to >= 0 && to < categories.length) {
      const ids = categories.map(category => category.id);
      ids.splice(to, 0, ...ids.splice(from, 1));
      order.mutate({kind, ids});
    }
  }

  const footer = (
    <>
      <ErrorNotice error={order.error} />
      <Button
        icon="add"
        label={t('settings.categories.add')}
        onPress={() => setEditing({})}
      />
    </>
  );

  return (
    <Screen
      back
      title={t('settings.categories.title')}
      scrolls={false}
      footer={footer}>
      <View className="px-4 pb-2 pt-4">
        <KindSegments
          label={t('settings.categories.kind')}
          value={kind}
          onChange={setKind}
        />
      </View>
      <Animated.ScrollView ref={scroller}>
        {/* In a browser the library's drag shadow comes out black, even at rest. */}
        <View className="gap-2 px-4 pb-4 web:[&_*]:!shadow-none web:[&_*]:!filter-none">
          <AppText variant="note" tone="muted">
            {t('settings.categories.hint')}
          </AppText>
          <Sortable.Grid
            key={kind}
            customHandle
            data={categories}
            rowGap={8}
            dragActivationDelay={0}
            // Otherwise a drag that moves off within a frame of the touch is dropped.
            dragActivationFailOffset={Infinity}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scroller}
            onDragEnd={({fromIndex, toIndex}) => move(fromIndex, toIndex)}
            renderItem={({item, index}) => (
              <CategoryRow
                category={item}
                onEdit={() => setEditing({category: item})}
                onStep={step => move(index, index + step)}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
      {editing && (
        <CategoryModal
          kind={kind}
          category={editing.category}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
