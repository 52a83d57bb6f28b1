import {createHmac} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {SETTINGS, type Settings} from '../platform/settings/settings';
import {SecretCheck} from './secret-check.entity';

const SECRET = 'CARD_HASH_SECRET';

@Injectable()
export class CardHasher {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly manager: EntityManager,
  ) {}

  hash(cardNumber: string): string {
    return createHmac('sha256', this.settings.cardHashSecret)
      .update(cardNumber)
      .digest('hex');
  }

  /** Holds the database to the secret that it first ran with. Under another, every card would look new. */
  async checkSecret(): Promise<void> {
    const check = {name: SECRET, digest: this.hash(SECRET)};
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(SecretCheck)
      .values(check)
      .orIgnore()
      .execute();
    if (!(await this.manager.existsBy(SecretCheck, check))) {
      throw new Error(
        `${SECRET} is not the one that this database has been used with, so a card could earn twice. Set the earlier one again.`,
      );
    }
  }
}
