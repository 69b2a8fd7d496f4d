import type { Logger } from 'pino';
import { refuse } from '../errors';

const TIMEOUT_MS = 8000;

export async function sendSms(
  webhookUrl: string,
  message: { to: string; text: string },
  log: Logger,
): Promise<void> {
  // fetch refuses an address that holds credentials, which is how most gateways hand them out.
  const url = new URL(webhookUrl);
  const credentials = url.username && decodeURIComponent(`${url.username}:${url.password}`);
  url.username = url.password = '';
  try {
    const reply = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(credentials && {
          authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
        }),
      },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (reply.ok) return;
    log.error({ status: reply.status }, 'the SMS gateway refused a message');
  } catch (err) {
    log.error({ err }, 'the SMS gateway did not answer');
  }
  refuse('sms_failed');
}
