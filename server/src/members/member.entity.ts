import {Check, Column, Entity, PrimaryColumn, Unique} from 'typeorm';

export const ONE_ACCOUNT_PER_CARD = 'members_card_hash_key';

@Entity('members')
@Unique(['authUserId'])
@Unique(ONE_ACCOUNT_PER_CARD, ['cardHash'])
@Check(
  'members_card_check',
  'num_nulls(card_hash, card_reference, card_linked_at) in (0, 3)',
)
@Check(
  'members_consent_check',
  'review_sharing = (review_consent_at is not null)',
)
export class Member {
  @PrimaryColumn('uuid')
  id!: string;

  /** The partner account's id. */
  @Column('text')
  authUserId!: string;

  @Column('text', {nullable: true})
  email!: string | null;

  @Column('text', {nullable: true})
  wallpaperKey!: string | null;

  @Column('boolean', {default: false})
  reviewSharing!: boolean;

  /** When the member agreed to share. Null while sharing is off. */
  @Column('timestamptz', {nullable: true})
  reviewConsentAt!: Date | null;

  /** The operation that last turned sharing off. */
  @Column('uuid', {nullable: true})
  lastWithdrawal!: string | null;

  /** The only name by which the review service knows the member. */
  @Column('uuid')
  reviewId!: string;

  /** A keyed hash, in hex. The number itself is never kept. */
  @Column('text', {nullable: true})
  cardHash!: string | null;

  /** What the loyalty programme calls the card. */
  @Column('text', {nullable: true})
  cardReference!: string | null;

  /** Stays after unlinking, which tells the app that a card was linked once. */
  @Column('text', {default: ''})
  cardNumberMasked!: string;

  @Column('timestamptz', {nullable: true})
  cardLinkedAt!: Date | null;

  @Column('timestamptz', {default: () => 'now()'})
  createdAt!: Date;
}
