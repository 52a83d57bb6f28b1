import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

@Entity('photos')
export class Photo {
  @PrimaryColumn('uuid')
  key!: string;

  @Column('uuid', {name: 'member_id'})
  @ForeignKey(() => Member, {
    name: 'photos_member_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('photos_by_member')
  memberId!: string;

  /** Of the bytes as they were uploaded. The stored file differs, having lost its metadata. */
  @Column('text', {name: 'image_hash'})
  imageHash!: string;

  /** Set by the entry that takes the photo. The row's lock then settles a race with the sweep. */
  @Column('boolean')
  attached!: boolean;

  @Column('timestamptz', {name: 'uploaded_at'})
  @Index('photos_unattached', {where: 'NOT attached'})
  uploadedAt!: Date;
}
