import type { Expo, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

/** The device token that each ticket was issued for. */
export type Tickets = Record<string, string>;
export type PushMessage = ExpoPushMessage & { to: string };

export interface PushOutcome {
  tickets: Tickets;
  deadTokens: string[];
  /** Expo asked for these to be sent again later. */
  throttledTokens: string[];
}

/** Loaded on first use: the SDK brings an HTTP client of its own. */
async function connect(accessToken: string | undefined): Promise<Expo> {
  const sdk = await import('expo-server-sdk');
  return new sdk.Expo({ accessToken });
}

function errorOf(answer: ExpoPushTicket | ExpoPushReceipt | undefined): string | undefined {
  return answer?.status === 'error' ? answer.details?.error : undefined;
}

/** Sends at most 100 messages. It throws when Expo is unreachable, so that the job is retried. */
export async function sendPush(
  accessToken: string | undefined,
  messages: PushMessage[],
): Promise<PushOutcome> {
  const answers = await (await connect(accessToken)).sendPushNotificationsAsync(messages);
  const sent = messages.map(({ to }, index) => ({ to, answer: answers[index] }));
  const tokensWith = (error: string): string[] =>
    sent.filter(({ answer }) => errorOf(answer) === error).map(({ to }) => to);
  return {
    tickets: Object.fromEntries(
      sent.flatMap(({ to, answer }) => (answer?.status === 'ok' ? [[answer.id, to]] : [])),
    ),
    deadTokens: tokensWith('DeviceNotRegistered'),
    throttledTokens: tokensWith('MessageRateExceeded'),
  };
}

export async function deadTokensAmong(
  accessToken: string | undefined,
  tickets: Tickets,
): Promise<string[]> {
  const receipts = await (
    await connect(accessToken)
  ).getPushNotificationReceiptsAsync(Object.keys(tickets));
  return Object.entries(tickets)
    .filter(([id]) => errorOf(receipts[id]) === 'DeviceNotRegistered')
    .map(([, token]) => token);
}
