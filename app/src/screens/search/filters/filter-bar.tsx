import type {SearchFilters} from '@tsumoreshi/core/api/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import type {Filter} from './filter';
import {useFilters} from './use-filters';

interface Props {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function FilterChip({
  name,
  fields,
  text,
  Modal,
  filters,
  onChange,
}: Filter & Props) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);

  function apply(changed: SearchFilters) {
    setOpen(false);
    onChange({...filters, ...changed});
  }

  return (
    <View
      className={`max-w-full flex-row rounded-full border ${text ? 'border-accent bg-accent' : 'border-rule bg-raised'}`}>
      <Pressable
        role="button"
        aria-label={text ? `${name}: ${text}` : name}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={`min-h-11 min-w-11 shrink items-center justify-center active:opacity-70 ${text ? 'pl-3.5' : 'px-2.5'}`}>
        <AppText variant="action" tone={text ? 'white' : 'ink'}>
          {text || name}
        </AppText>
      </Pressable>
      {!!text && (
        <IconButton
          icon="close"
          tone="white"
          label={t('search.filters.remove', {name})}
          onPress={() =>
            apply(Object.fromEntries(fields.map(field => [field, undefined])))
          }
        />
      )}
      {open && (
        <Modal
          title={name}
          filters={filters}
          onApply={apply}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export function FilterBar(props: Props) {
  return (
    <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
      {useFilters(props.filters).map(filter => (
        <FilterChip key={filter.name} {...filter} {...props} />
      ))}
    </View>
  );
}
