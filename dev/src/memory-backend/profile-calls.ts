import {
  cardLinkSchema,
  profileChangeSchema,
} from '@tsumoreshi/core/api/profile';
import {consentAfter} from '@tsumoreshi/core/book/writes/consent';
import {rejectionOf} from '../partners/test-cards';
import {changeBookOnce} from './book';
import {saveSettings} from './change-calls';
import {forgetMember} from './household-calls';
import {profileOf, type Calls} from './records';
import {checked, refuse} from './refusals';

export const profileCalls: Calls<
  'readProfile' | 'changeProfile' | 'deleteAccount' | 'linkCard' | 'unlinkCard'
> = ({account}, shared) => ({
  readProfile: async () => profileOf(account),

  async changeProfile({operationId, ...input}) {
    const {monthStartDay, knownWithdrawals, ...choices} = checked(
      profileChangeSchema,
      input,
    );
    changeBookOnce(account.book, operationId, () => {
      const {reviewSharing, lastWithdrawal} = consentAfter(
        {...account.profile, lastWithdrawal: account.lastWithdrawal},
        {...choices, knownWithdrawals, operationId},
      );
      Object.assign(account.profile, choices, {reviewSharing});
      account.lastWithdrawal = lastWithdrawal;
      if (monthStartDay) {
        saveSettings(account.book, {monthStartDay});
      }
    });
    return profileOf(account);
  },

  async deleteAccount() {
    forgetMember(account.profile.id, shared);
    shared.accounts.delete(account.profile.id);
    shared.deletedAccounts.add(account.profile.id);
  },

  async linkCard(typed, language) {
    const {cardNumber} = checked(cardLinkSchema, {cardNumber: typed});
    const rejection = rejectionOf(cardNumber);
    if (rejection) {
      refuse('card_rejected', rejection[language]);
    }
    if (
      [...shared.accounts.values()].some(
        other => other !== account && other.card === cardNumber,
      )
    ) {
      refuse('card_in_use');
    }
    account.card = cardNumber;
    Object.assign(account.profile, {
      cardNumberMasked: `**** **** **** ${cardNumber.slice(-4)}`,
      cardLinkedAt: shared.clock.now().toISOString(),
    });
    return profileOf(account);
  },

  async unlinkCard() {
    account.card = null;
    Object.assign(account.profile, {cardLinkedAt: null});
    return profileOf(account);
  },
});
