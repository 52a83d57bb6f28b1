import {Column, Entity, PrimaryColumn} from 'typeorm';

/** What a secret makes of a fixed text, by which the same secret is known again. */
@Entity('secret_checks')
export class SecretCheck {
  @PrimaryColumn('text')
  name!: string;

  @Column('text')
  digest!: string;
}
