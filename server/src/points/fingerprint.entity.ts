import {Entity, PrimaryColumn} from 'typeorm';

/** A receipt that some member has registered. Nothing here leads back to the member or the purchase. */
@Entity('receipt_fingerprints')
export class Fingerprint {
  @PrimaryColumn('bytea')
  digest!: Buffer;
}
