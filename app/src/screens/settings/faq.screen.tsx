import type {FaqItem} from '@tsumoreshi/core/api/faq';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../components/app-text';
import {Icon} from '../../components/icon';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useLanguage} from '../../context/language.context';
import {useDateText} from '../../hooks/use-date-text';
import {useFaq} from '../../hooks/use-faq';
import {useOnline} from '../../hooks/use-online';

function Question({item}: {item: FaqItem}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="active:opacity-60">
        <GroupRow
          icon="help"
          title={item.question}
          trailing={
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              tone="muted"
              size={18}
            />
          }
        />
      </Pressable>
      {open && (
        <AppText selectable className="px-4 pb-4">
          {item.answer}
        </AppText>
      )}
    </>
  );
}

export function FaqScreen() {
  const {t} = useTranslation();
  const dateText = useDateText();
  const online = useOnline();
  const faq = useFaq(useLanguage());
  return (
    <Screen back book={false} title={t('settings.faq.title')}>
      <Loaded query={faq}>
        {items => (
          <>
            {(!online || faq.isError) && (
              <Notice
                icon="cloud-offline-outline"
                message={t('common.asOf', {
                  time: dateText.moment(faq.dataUpdatedAt),
                })}
              />
            )}
            <RowGroup>
              {items.map(item => (
                <Question key={item.id} item={item} />
              ))}
            </RowGroup>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
