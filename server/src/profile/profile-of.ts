import type {Profile} from '@tsumoreshi/core/api/profile';
import type {Member} from './member.entity';

/** The part of a member's row that their phone may see. */
export const profileOf = (member: Member): Profile => ({
  id: member.id,
  authUserId: member.authUserId,
  cardNumberMasked: member.cardNumberMasked,
  cardLinkedAt: member.cardLinkedAt?.toISOString() ?? null,
  monthStartDay: member.monthStartDay,
  wallpaperKey: member.wallpaperKey,
  reviewSharing: member.reviewSharing,
  createdAt: member.createdAt.toISOString(),
});
