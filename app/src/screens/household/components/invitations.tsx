import type {Household} from '@tsumoreshi/core/api/households';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ErrorNotice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useToast} from '../../../context/toast.context';
import {useDateText} from '../../../hooks/use-date-text';
import {InvitationModal} from '../invitation.modal';
import {useInvitations} from '../use-invitations';

export function Invitations({household}: {household: Household}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.invite'});
  const dateText = useDateText();
  const toast = useToast();
  const {open, inviting, revoking} = useInvitations(household);
  const nameOf = (id: string) =>
    household.people.find(person => person.id === id)?.name;

  return (
    <>
      <RowGroup title={t('group')}>
        <GroupRow
          icon="person-add-outline"
          tone="success"
          title={t('title')}
          note={t('note', {hours: LIMITS.invitationHours})}
          onPress={() => inviting.isPending || inviting.mutate()}
        />
        {open.map(({id, inviterId, expiresAt}) => (
          <GroupRow
            key={id}
            icon="mail-outline"
            tone="muted"
            title={t('open', {name: nameOf(inviterId)})}
            note={t('expires', {moment: dateText.moment(expiresAt)})}
            trailing={
              <Button
                small
                variant="quietDanger"
                label={t('revoke')}
                busy={revoking.isPending && revoking.variables === id}
                onPress={() =>
                  revoking.mutate(id, {
                    onSuccess: () => toast({message: t('revoked')}),
                  })
                }
              />
            }
          />
        ))}
      </RowGroup>
      <ErrorNotice error={inviting.error ?? revoking.error} />
      {inviting.data && (
        <InvitationModal invitation={inviting.data} onClose={inviting.reset} />
      )}
    </>
  );
}
