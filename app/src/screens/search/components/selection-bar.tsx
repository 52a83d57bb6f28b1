import {groupDigits} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import type {Search} from '../../../hooks/use-search';
import {RecategoriseModal} from '../recategorise.modal';
import type {Selection} from '../use-selection';

interface Props {
  search: Search;
  selection: Selection;
}

export function SelectionBar({search, selection}: Props) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const {all, count} = selection;

  return (
    <>
      <View className="-mx-4 -mb-1 -mt-2 flex-row items-center border-t border-rule pl-5 pr-2 pt-1">
        <AppText variant="strong" aria-live="polite" className="flex-1">
          {t('search.refile.selected', {digits: groupDigits(count)})}
        </AppText>
        <Button
          small
          variant="quiet"
          label={t(all ? 'search.refile.none' : 'search.refile.all')}
          onPress={all ? selection.selectNone : selection.selectAll}
        />
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={selection.end}
          className="min-w-[32%]"
        />
        <Button
          label={t('search.refile.choose')}
          disabled={count === 0}
          onPress={() => setChoosing(true)}
          className="flex-1"
        />
      </View>
      {choosing && (
        <RecategoriseModal
          search={search}
          selection={selection}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
