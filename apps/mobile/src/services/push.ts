import { PUSH_CHANNEL, pushTargetSchema, type PushTarget } from '@moving-quotes/core';
import * as Notifications from 'expo-notifications';

import { pushProjectId } from '@/config/settings';

export type Push = {
  /** Whether the system would show its permission prompt. */
  canAsk: () => Promise<boolean>;
  /** The device's token, if the user allows push. It prompts only when `ask` is set. */
  token: (options: { channelName: string; ask: boolean }) => Promise<string | undefined>;
  /** Stops and clears pushes on the device itself, since the server may hear of a sign-out late. */
  stop: () => Promise<void>;
  /** Reports taps, also the one that launched the app. Returns the way to stop. */
  onTap: (open: (target: PushTarget) => void) => () => void;
};

// While the app is open, the socket's in-app notice tells the same news.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const push: Push = {
  async canAsk() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return pushProjectId !== undefined && !granted && canAskAgain;
  },

  async token({ channelName, ask }) {
    if (!pushProjectId) return undefined;
    // Android shows no prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted
      ? (await Notifications.getExpoPushTokenAsync({ projectId: pushProjectId })).data
      : undefined;
  },

  async stop() {
    await Notifications.unregisterForNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(open) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const target = pushTargetSchema.safeParse(response?.notification.request.content.data).data;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      open(target);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
