import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {BookEntity} from '../book.entity';

@Entity('photos')
@Index('photos_by_book', ['bookId', 'uploadId'])
export class Photo {
  @PrimaryColumn('uuid')
  key!: string;

  @Column('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  /** Who uploaded it. Only they can give it to an entry, and it goes with their account. */
  @Column('uuid')
  memberId!: string;

  /** Of the bytes as they were uploaded. The stored file differs, having lost its metadata. */
  @Column('text')
  imageHash!: string;

  /** The phone's name for the upload. It is set only once the file is whole. */
  @Column('uuid', {nullable: true})
  uploadId!: string | null;

  /** Set by the entry that takes the photo. The row's lock then settles a race with the sweep. */
  @Column('boolean')
  attached!: boolean;

  @Column('timestamptz')
  @Index('photos_unattached', {where: 'NOT attached'})
  uploadedAt!: Date;
}
