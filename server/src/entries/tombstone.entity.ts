import {Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

/** All that is left of a deleted entry or recurring entry. It stops a late resend from bringing that back. */
@Entity('tombstones')
export class Tombstone {
  @PrimaryColumn('uuid', {name: 'member_id'})
  @ForeignKey(() => Member, {
    name: 'tombstones_member_id_fkey',
    onDelete: 'CASCADE',
  })
  memberId!: string;

  @PrimaryColumn('uuid', {name: 'entry_id'})
  entryId!: string;
}
