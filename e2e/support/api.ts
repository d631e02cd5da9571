import { expect, type APIRequestContext } from '@playwright/test';

import { Account, sendRequest } from './account';
import type { Credentials } from './phone';
import { buildUniqueEmail } from './testData';

interface Mail {
  to: string[];
  subject: string;
  body: string;
  html: string;
}

interface BoutiqueFields {
  name?: string;
  stateCode?: string;
  invoicePrefix?: string;
  gstin?: string;
}

/** The requests that need no account. */
export class Api {
  constructor(private readonly request: APIRequestContext) {}

  /** Creates an empty boutique and returns its owner, whose email is unique. */
  createBoutique(fields: BoutiqueFields = {}): Promise<Account> {
    const boutique = { name: 'Test Boutique', stateCode: '27', invoicePrefix: 'TB', ...fields };
    return Account.signUp(this.request, buildUniqueEmail('owner'), { name: 'Meera Kapoor', boutique });
  }

  signIn(credentials: Credentials): Promise<Account> {
    return Account.signIn(this.request, credentials);
  }

  /** Returns what the SMTP sink has received for recipient, oldest first. */
  private async listMail(recipient: string): Promise<Mail[]> {
    const path = `/dev/mail?to=${encodeURIComponent(recipient)}`;
    return (await sendRequest<{ results: Mail[] }>(this.request, path, { method: 'GET' })).results;
  }

  /** Waits for a message to recipient whose subject matches subjectPattern, and returns the newest. */
  async waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
    const findMail = async () => (await this.listMail(recipient)).findLast((mail) => subjectPattern.test(mail.subject));
    await expect.poll(findMail, `mail to ${recipient} with subject ${subjectPattern}`).toBeDefined();
    return (await findMail()) as Mail;
  }

  /** Like `waitForMail`, but returns the invite code or reset code in the message. */
  async waitForCode(recipient: string, subjectPattern?: RegExp): Promise<string> {
    const { body } = await this.waitForMail(recipient, subjectPattern);
    const code = /: ([A-Z\d]{6,8})$/m.exec(body)?.[1];
    if (!code) throw new Error(`the mail to ${recipient} contains no code: ${body}`);
    return code;
  }
}
