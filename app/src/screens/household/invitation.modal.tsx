import {useMutation} from '@tanstack/react-query';
import type {IssuedInvitation} from '@tsumoreshi/core/api/households';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {Notice} from '../../components/notice';
import {Sheet} from '../../components/sheet';
import {useServices} from '../../context/services.context';
import {useDateText} from '../../hooks/use-date-text';

interface Props {
  invitation: IssuedInvitation;
  onClose: () => void;
}

export function InvitationModal({
  invitation: {code, expiresAt},
  onClose,
}: Props) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.invite'});
  const {shareSheet} = useServices();
  const moment = useDateText().moment(expiresAt);
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareText(t('message', {code, moment})),
  });
  return (
    <Sheet
      icon="person-add-outline"
      title={t('title')}
      error={sharing.error}
      onClose={onClose}>
      <View className="items-center gap-1 rounded-card bg-raised px-2 py-5">
        <AppText selectable variant="figure" className="text-center">
          {code}
        </AppText>
        <AppText variant="note" tone="muted">
          {t('expires', {moment})}
        </AppText>
      </View>
      <Notice message={t('once')} />
      <Button
        icon="share-outline"
        label={t('share')}
        onPress={sharing.mutate}
      />
    </Sheet>
  );
}
