import {Column, Entity, PrimaryColumn} from 'typeorm';

/** The table that rate-limiter-flexible expects, with its columns in this order. */
@Entity('rate_limits')
export class RateLimitCount {
  @PrimaryColumn('varchar', {length: 255})
  key!: string;

  @Column('integer', {default: 0})
  points!: number;

  /** Milliseconds since 1970. */
  @Column('bigint', {nullable: true})
  expire!: string | null;
}
