import {Entity, PrimaryColumn} from 'typeorm';

/** A receipt that some member has registered. It outlives the account, so it is a digest and names no one. */
@Entity('receipt_fingerprints')
export class Fingerprint {
  @PrimaryColumn('bytea')
  digest!: Buffer;
}
