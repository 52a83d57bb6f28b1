import {Entity, PrimaryColumn} from 'typeorm';

/** Lets a phone with no session learn that what it kept for this member can go. */
@Entity('deleted_accounts')
export class DeletedAccount {
  @PrimaryColumn('uuid')
  memberId!: string;
}
