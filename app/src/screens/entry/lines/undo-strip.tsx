import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button, IconButton} from '../../../components/button';
import {useAnnouncement} from '../../../hooks/use-announcement';

interface Props {
  lineName: string;
  onUndo: () => void;
  onClose: () => void;
}

/** Part of the form, since a toast would cover the warning that the totals differ, and outlive the form. */
export function UndoStrip({lineName, onUndo, onClose}: Props) {
  const {t} = useTranslation();
  const message = t('entry.lines.removed', {name: lineName});
  useAnnouncement(message);

  return (
    <View
      role="status"
      className="mx-4 mt-2 flex-row items-center rounded-card bg-link/10 pl-3">
      <AppText variant="note" numberOfLines={2} className="flex-1 py-1">
        {message}
      </AppText>
      <Button small variant="quiet" label={t('common.undo')} onPress={onUndo} />
      <IconButton
        icon="close"
        tone="muted"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
