import {Entity, PrimaryColumn} from 'typeorm';

/** Has a row once the media directory has been marked. From then on, a directory without the mark is not that one. */
@Entity('directory_mark')
export class DirectoryMark {
  @PrimaryColumn('text')
  name!: string;
}
