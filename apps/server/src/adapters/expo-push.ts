import type { Expo, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { z } from 'zod';

const TIMEOUT_MS = 8000;

export type PushMessage = ExpoPushMessage & { to: string };

/** Expo's answer for one message: the id of a receipt to come, or the code of an error. */
export interface PushResult {
  receiptId?: string;
  error?: string;
}

export interface PushService {
  /** Answers each message in order. Throws when Expo cannot be reached or refuses the call. */
  send(messages: PushMessage[]): Promise<PushResult[]>;
  /** The error codes of those receipts that hold one, by receipt id. */
  readReceipts(ids: string[]): Promise<Map<string, string>>;
}

/** One token of another Expo project fails its whole call. The error lists each project's tokens. */
const mixedProjectsError = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

async function connect(accessToken: string | undefined): Promise<Expo> {
  const [sdk, { Agent }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  // The SDK sets no timeout of its own.
  const httpAgent = new Agent({
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  return new sdk.Expo({ accessToken, httpAgent });
}

function errorCodeOf(answer: ExpoPushTicket | ExpoPushReceipt | undefined): string | undefined {
  return answer?.status === 'ok' ? undefined : (answer?.details?.error ?? 'Unknown');
}

async function sendChunk(
  expo: Expo,
  chunk: PushMessage[],
): Promise<(ExpoPushTicket | undefined)[]> {
  try {
    return await expo.sendPushNotificationsAsync(chunk);
  } catch (error) {
    const projects = mixedProjectsError.safeParse(error).data?.details;
    if (!projects) throw error;
    const tickets = new Map<PushMessage | undefined, ExpoPushTicket>();
    for (const tokens of Object.values(projects)) {
      const own = chunk.filter(({ to }) => tokens.includes(to));
      const answers = await expo.sendPushNotificationsAsync(own);
      answers.forEach((ticket, index) => tickets.set(own[index], ticket));
    }
    return chunk.map((message) => tickets.get(message));
  }
}

export function createPushService(accessToken: string | undefined): PushService {
  // Loaded on first use: the SDK brings an HTTP client of its own.
  let connection: Promise<Expo> | undefined;
  const client = (): Promise<Expo> => (connection ??= connect(accessToken));

  return {
    async send(messages): Promise<PushResult[]> {
      const expo = await client();
      const results: PushResult[] = [];
      for (const chunk of expo.chunkPushNotifications(messages) as PushMessage[][]) {
        for (const ticket of await sendChunk(expo, chunk))
          results.push(
            ticket?.status === 'ok' ? { receiptId: ticket.id } : { error: errorCodeOf(ticket) },
          );
      }
      return results;
    },

    async readReceipts(ids): Promise<Map<string, string>> {
      const expo = await client();
      const errors = new Map<string, string>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ids)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(receipts)) {
          const error = errorCodeOf(receipt);
          if (error) errors.set(id, error);
        }
      }
      return errors;
    },
  };
}
