import { expect, type APIRequestContext } from '@playwright/test';

import { Account, buildUniqueEmail, sendRequest } from './account';
import type { Credentials } from './phone';

export interface Mail {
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

/** A Maharashtra GSTIN with a correct check digit. */
export const TEST_GSTIN = '27AAPFU0939F1ZV';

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
  async listMail(recipient: string): Promise<Mail[]> {
    const path = `/dev/mail?to=${encodeURIComponent(recipient)}`;
    return (await sendRequest<{ results: Mail[] }>(this.request, path, { method: 'GET' })).results;
  }

  /** Waits for a message to recipient whose subject matches subjectPattern, and returns the newest. */
  async waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
    const findMail = async () => (await this.listMail(recipient)).findLast((mail) => subjectPattern.test(mail.subject));
    await expect.poll(findMail, `mail to ${recipient} with subject ${subjectPattern}`).toBeDefined();
    return (await findMail()) as Mail;
  }
}
