import { randomUUID } from 'node:crypto';
import { signUp, type Account } from '@/dev/demo/accounts';
import { receiveCode } from '@/dev/demo/inbox';
import { API_URL, INBOX_URL } from './addresses';

export { checkIn, createGroup, type Account } from '@/dev/demo/accounts';

/** Tests share a database, so each uses addresses of its own. */
export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createAccount(name: string): Promise<Account> {
  return signUp({ apiUrl: API_URL, inboxUrl: INBOX_URL }, name, createEmail());
}

/** Runs `requestCode` and resolves to the code that then arrives over SMTP. */
export function readCodeFromMail(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  return receiveCode(INBOX_URL, email, requestCode);
}
