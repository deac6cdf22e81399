/** The two ways out of the server: the operator's SMS webhook and their mail server. Errors name no recipient, since they are logged. */
import { createTransport } from 'nodemailer';
import type { Site } from '../platform/site';

export async function sendText(site: Site, to: string, text: string): Promise<void> {
  const url = new URL(site.config.SMS_WEBHOOK_URL ?? '');
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses a URL with a user and password in it.
  if (url.username || url.password) {
    const login = `${decodeURIComponent(url.username)}:${decodeURIComponent(url.password)}`;
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }
  const answer = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify({ to, text }),
    redirect: 'manual',
    signal: AbortSignal.timeout(site.config.DELIVERY_TIMEOUT_MS),
  });
  await answer.body?.cancel();
  if (!answer.ok) throw new Error(`SMS_WEBHOOK_URL answered ${answer.status}`);
}

export async function sendMail(
  site: Site,
  to: string,
  subject: string,
  text: string,
): Promise<void> {
  const { SMTP_URL: url, MAIL_FROM, CONTACT_EMAIL, DELIVERY_TIMEOUT_MS: patience } = site.config;
  const address = MAIL_FROM ?? CONTACT_EMAIL ?? `no-reply@${new URL(site.publicUrl).hostname}`;
  const transport = createTransport({
    url,
    dnsTimeout: patience,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  });
  try {
    await transport.sendMail({
      from: { name: 'Courtmate', address },
      to: { name: '', address: to },
      subject,
      text,
    });
  } catch (error) {
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    throw new Error(
      `SMTP_URL did not take the mail: ${[code, responseCode].filter(Boolean).join(' ')}`,
      { cause: error },
    );
  } finally {
    transport.close();
  }
}
