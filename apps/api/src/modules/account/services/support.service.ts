import type { OnboardingRequest } from '@drumbun/shared/contracts/account';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Config } from '../../../common/config.ts';
import { Database } from '../../../common/database/database.ts';
import { brandedEmail, DRUMBUN_LETTERHEAD } from '../../../common/email.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { MessageSender } from '../../../common/message-sender.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersService } from '../../users/services/users.service.ts';

@Injectable()
export class SupportService {
  constructor(
    private readonly users: UsersService,
    private readonly company: CompanyService,
    private readonly sender: MessageSender,
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  get() {
    return {
      email: this.config.env.SUPPORT_EMAIL ?? null,
      sendsEmail: this.sender.isSetUp('email'),
    };
  }

  async requestOnboarding(caller: Caller, { phone, note }: OnboardingRequest) {
    const { email, sendsEmail } = this.get();
    if (!email || !sendsEmail) throw new AppError('EMAIL_NOT_SET_UP');

    const user = await this.db.transaction(() => this.users.get(caller.userId));
    const company = await this.db.transaction(() => this.company.get());
    const subject = `${company.name} asks for help setting up`;
    const message = brandedEmail(
      email,
      { ...DRUMBUN_LETTERHEAD, replyEmail: user.email },
      {
        language: 'en',
        subject,
        heading: subject,
        paragraphs: [note],
        details: [
          ['Name', user.name],
          ['Phone', phone],
          ['Language', user.language],
        ],
      },
    );
    if ((await this.sender.send(message)) !== 'sent') throw new AppError('INTERNAL');
  }
}
