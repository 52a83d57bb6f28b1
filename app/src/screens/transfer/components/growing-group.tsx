import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {RowGroup} from '../../../components/row-group';

const MORE = 50;

interface Props<Item> {
  title?: string;
  /** Stands above the rows, in their card. */
  lead?: ReactNode;
  items: readonly Item[];
  atFirst: number;
  children: (item: Item) => ReactNode;
}

/** The first rows of a list that a bad file can make very long. */
export function GrowingGroup<Item>({
  title,
  lead,
  items,
  atFirst,
  children,
}: Props<Item>) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <RowGroup title={title}>
      {lead && <View className="gap-2 p-3">{lead}</View>}
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          small
          variant="quiet"
          label={t('transfer.more', {left: items.length - shown})}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </RowGroup>
  );
}
