import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {RowGroup} from '../../../components/row-group';

const MORE = 50;

interface Props<Item> {
  title?: string;
  items: readonly Item[];
  atFirst: number;
  children: (item: Item) => ReactNode;
}

/** The first rows of a list that a bad file can make very long. */
export function GrowingGroup<Item>({
  title,
  items,
  atFirst,
  children,
}: Props<Item>) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <RowGroup title={title}>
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
