import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type {ShownCategory} from '../context/book.context';
import {IconTile, type IconName} from './icon';

const isIconName = (name: string): name is IconName => name in glyphs;

/** A stored icon may come from a later version of the app, with icons that this one lacks. */
export function categoryIcon(stored: string): IconName {
  const name = `${stored}-outline`;
  return isIconName(name) ? name : 'pricetag-outline';
}

export function CategoryTile({
  category,
  size,
}: {
  category: Pick<ShownCategory, 'icon' | 'hex'>;
  size?: number;
}) {
  return (
    <IconTile
      name={categoryIcon(category.icon)}
      hex={category.hex}
      size={size}
    />
  );
}
