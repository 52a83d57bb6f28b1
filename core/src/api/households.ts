import {z} from 'zod';
import {readInvitationCode} from '../book/invitation-code';
import {LIMITS} from '../limits';
import {id, instant, text} from './fields';

/** What the others in a household call a member. It is all that they learn of them. */
export const displayNameSchema = z.object({
  name: text(LIMITS.displayNameLength)
    .overwrite(name => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1),
});

const personSchema = displayNameSchema.extend({
  /** The member's. */
  id,
  joinedAt: instant,
  /** Someone who left or was removed stays listed, so that their entries keep a name. */
  hasLeft: z.boolean(),
});

export const householdSchema = z.object({
  /** Also its book's. */
  id,
  founderId: id,
  /** Longest-standing first. */
  people: z.array(personSchema),
});

export const newHouseholdSchema = displayNameSchema.extend({
  operationId: id,
  /** Moves everything in the member's own book into it. Otherwise it starts empty. */
  withContents: z.boolean(),
});

export const invitationSchema = z.object({
  id,
  inviterId: id,
  expiresAt: instant,
});

/** Only its maker is told the code, and only once. */
export const issuedInvitationSchema = invitationSchema.extend({
  code: z.string(),
});

export const invitationCodeSchema = z.object({
  code: text(1_000).overwrite(readInvitationCode).min(1),
});

export const invitationPreviewSchema = z.object({
  founderName: displayNameSchema.shape.name,
  peopleCount: z.int(),
});

export const joiningSchema = displayNameSchema.extend(
  invitationCodeSchema.shape,
);

export const entryMoveSchema = z.object({
  operationId: id,
  toBookId: id,
  /** The member's choices for categories that the other book lacks, by their id in this one. */
  categoryIds: z.record(id, id).optional(),
});

export type Person = z.infer<typeof personSchema>;
export type Household = z.infer<typeof householdSchema>;
export type NewHousehold = z.infer<typeof newHouseholdSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type IssuedInvitation = z.infer<typeof issuedInvitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type Joining = z.infer<typeof joiningSchema>;
export type EntryMove = z.infer<typeof entryMoveSchema>;
