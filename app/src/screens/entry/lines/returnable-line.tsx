import type {Line} from '@tsumoreshi/core/api/lines';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/icon';
import {useBook} from '../../../context/book.context';
import {CardSlice, LineText, type LinePlace} from './line-parts';

interface Props extends LinePlace {
  line: Line;
  returned: boolean;
  onToggle: () => void;
}

export function ReturnableLine({line, returned, onToggle, ...place}: Props) {
  const category = useBook().categoryOf(line.categoryId, 'expense');
  return (
    <CardSlice {...place}>
      <Pressable
        role="checkbox"
        aria-checked={returned}
        onPress={onToggle}
        className="min-h-12 flex-row items-center gap-3 px-3 active:opacity-60">
        <Icon
          name={returned ? 'checkbox' : 'square-outline'}
          tone={returned ? 'link' : 'muted'}
          size={26}
        />
        <View className="flex-1 py-1.5">
          <LineText line={line} category={category} />
        </View>
      </Pressable>
    </CardSlice>
  );
}
