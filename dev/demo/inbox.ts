const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

type Mail = { text: string; to: { address: string }[] };

/** Lists the mail that the local inbox holds for `email`, oldest first. */
async function listMail(inboxUrl: string, email: string): Promise<Mail[]> {
  const response = await fetch(`${inboxUrl}/email`);
  const mails: Mail[] = await response.json();
  return mails.filter(({ to }) => to.some(({ address }) => address === email));
}

/** Runs `requestCode` and resolves to the 6-digit code in the mail that it causes. */
export async function receiveCode(
  inboxUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierMailCount = (await listMail(inboxUrl, email)).length;
  await requestCode();

  const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const newMails = (await listMail(inboxUrl, email)).slice(earlierMailCount);
    const code = newMails.map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);
    if (code) return code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No code for ${email} reached the inbox within ${MAIL_TIMEOUT_MS} ms.`);
}
