import {Injectable} from '@nestjs/common';
import type {Session, SignIn} from '@tsumoreshi/core/api/auth';
import {DataSource} from 'typeorm';
import {readProfile} from '../book/read-profile';
import {SessionsService} from '../members/sessions.service';
import {SignInClient} from '../platform/partners/sign-in.client';
import {enrolMember} from './enrol-member';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: DataSource,
    private readonly partner: SignInClient,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(signIn: SignIn): Promise<Session> {
    const account = await this.partner.identify(signIn);
    return this.database.transaction(async manager => {
      const {id} = await enrolMember(manager, account);
      const tokens = await this.sessions.open(manager, id);
      return {...tokens, profile: await readProfile(manager, id)};
    });
  }
}
