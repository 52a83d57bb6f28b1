import {searchTextSchema} from '@tsumoreshi/core/api/search';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type TextInput} from 'react-native';
import {IconButton} from '../../../components/button';
import {Icon} from '../../../components/icon';
import {TextField} from '../../../components/text-field';
import {usePalette} from '../../../context/palette.context';
import {issueText} from '../../../hooks/use-schema-form';

const TYPING_PAUSE_MS = 200;

interface Props {
  autoFocus: boolean;
  busy: boolean;
  /** Called when typing pauses, with '' while there is nothing that can be searched for. */
  onSearch: (q: string) => void;
}

/** Owns the typed text and never rewrites it, so neither a search nor its answer disturbs Japanese conversion. */
export function SearchBox({autoFocus, busy, onSearch}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const {data: q = '', error} = searchTextSchema.safeParse(typed);
  const issue = typed.trim() === '' ? undefined : error?.issues[0];

  useEffect(() => {
    const timer = setTimeout(() => onSearch(q), q ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [q, onSearch]);

  return (
    <TextField
      ref={input}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      label={t('search.field')}
      placeholder={t('search.example')}
      value={typed}
      onChangeText={setTyped}
      error={issue && issueText(issue, t)}
      className="px-4 pb-3 pt-4"
      leading={
        busy ? (
          <ActivityIndicator aria-hidden color={palette.link} />
        ) : (
          <Icon name="search" tone="muted" />
        )
      }
      trailing={
        typed !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('search.clear')}
            className="-mr-2.5"
            onPress={() => {
              setTyped('');
              input.current?.focus();
            }}
          />
        )
      }
    />
  );
}
