import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './dialog';

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  return (
    <Dialog
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{
        label: t('common.discard.confirm'),
        danger: true,
        onPress: onDiscard,
      }}
      cancelLabel={t('common.discard.cancel')}
      onClose={onClose}
    />
  );
}

/** While `unsaved`, asks before the screen is left by the arrow, a swipe or the back button. */
export function DiscardGuard({unsaved}: {unsaved: boolean}) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));

  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
