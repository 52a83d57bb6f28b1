import {
  cardLinkSchema,
  profileChangeSchema,
} from '@tsumoreshi/core/api/profile';
import {rejectionOf} from '../partners/test-cards';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

export const profileCalls: Calls<
  'readProfile' | 'changeProfile' | 'deleteAccount' | 'linkCard' | 'unlinkCard'
> = (account, {accounts, clock}) => ({
  readProfile: async () => account.profile,

  changeProfile: async change =>
    Object.assign(account.profile, checked(profileChangeSchema, change)),

  deleteAccount: async () => void accounts.delete(account.profile.id),

  async linkCard(typed, language) {
    const {cardNumber} = checked(cardLinkSchema, {cardNumber: typed});
    const rejection = rejectionOf(cardNumber);
    if (rejection) {
      refuse('card_rejected', rejection[language]);
    }
    if (
      [...accounts.values()].some(
        other => other !== account && other.card === cardNumber,
      )
    ) {
      refuse('card_in_use');
    }
    account.card = cardNumber;
    return Object.assign(account.profile, {
      cardNumberMasked: `**** **** **** ${cardNumber.slice(-4)}`,
      cardLinkedAt: clock.now().toISOString(),
    });
  },

  async unlinkCard() {
    account.card = null;
    return Object.assign(account.profile, {cardLinkedAt: null});
  },
});
