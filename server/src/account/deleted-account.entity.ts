import {createHash} from 'node:crypto';
import {Entity, PrimaryColumn} from 'typeorm';

/** Lets a phone with no session learn that what it kept for a member can go. It is a digest, and names no one. */
@Entity('deleted_accounts')
export class DeletedAccount {
  @PrimaryColumn('text')
  digest!: string;
}

export const digestOf = (memberId: string): string =>
  createHash('sha256').update(memberId).digest('hex');
