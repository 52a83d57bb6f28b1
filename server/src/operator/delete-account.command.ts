import {Command, CommandRunner, Option} from 'nest-commander';
import {ProfileService} from '../account/profile.service';
import {
  describeMember,
  MEMBER_ARGUMENT,
  MemberFinder,
} from './member-finder.service';

@Command({
  name: 'delete-account',
  ...MEMBER_ARGUMENT,
  description: "Delete a member's account for good, as they can in the app",
})
export class DeleteAccountCommand extends CommandRunner {
  constructor(
    private readonly members: MemberFinder,
    private readonly profiles: ProfileService,
  ) {
    super();
  }

  async run([name = '']: string[], {confirm = false}): Promise<void> {
    const member = await this.members.find(name);
    console.log(describeMember(member));
    if (confirm) {
      await this.profiles.deleteAccount(member.id);
      console.log('The account is deleted.');
    } else {
      console.error(
        'Nothing was deleted. Add --confirm to delete this account for good.',
      );
      process.exitCode = 1;
    }
  }

  @Option({
    flags: '--confirm',
    description: 'Without this, the account is only shown',
  })
  parseConfirm(): boolean {
    return true;
  }
}
