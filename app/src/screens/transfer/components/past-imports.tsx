import type {Import} from '@tsumoreshi/core/api/imports';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconTile} from '../../../components/icon';
import {Loaded} from '../../../components/loaded';
import {useDateText} from '../../../hooks/use-date-text';
import {useImports} from '../../../hooks/use-imports';
import {UndoImportModal} from '../undo-import.modal';
import {GrowingGroup} from './growing-group';

function PastImport({past, onUndo}: {past: Import; onUndo: () => void}) {
  const {t} = useTranslation();
  const day = useDateText().full(dayInJapan(new Date(past.createdAt)));
  return (
    <View className="py-2.5 pl-3 pr-2">
      <View className="flex-row items-center gap-3">
        <IconTile name="document-text-outline" size={36} />
        <View className="flex-1">
          <AppText variant="strong">
            {t('transfer.entries', {count: past.entryCount})}
          </AppText>
          <AppText variant="note" tone="muted">
            {day}
          </AppText>
        </View>
        <Pressable
          role="button"
          aria-label={t('transfer.import.undo.of', {name: past.fileName})}
          onPress={onUndo}
          className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60">
          <AppText variant="action" tone="danger">
            {t('common.undo')}
          </AppText>
        </Pressable>
      </View>
      <AppText variant="note" tone="muted" className="pl-12">
        {past.fileName}
      </AppText>
    </View>
  );
}

export function PastImports() {
  const {t} = useTranslation();
  const imports = useImports();
  const [undoing, setUndoing] = useState<Import | null>(null);
  return (
    <>
      {/* Most members have none, so a skeleton would only make the page jump. */}
      <Loaded query={imports} skeleton={null}>
        {all =>
          all.length > 0 && (
            <GrowingGroup
              title={t('transfer.import.past')}
              items={all}
              atFirst={3}>
              {past => (
                <PastImport
                  key={past.id}
                  past={past}
                  onUndo={() => setUndoing(past)}
                />
              )}
            </GrowingGroup>
          )
        }
      </Loaded>
      {undoing && (
        <UndoImportModal target={undoing} onClose={() => setUndoing(null)} />
      )}
    </>
  );
}
