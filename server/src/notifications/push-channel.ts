import type { Channel, NotificationData } from "@staff-clock/core/api/notifications";

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  channelId: Channel;
  data: NotificationData;
}

/** The service has accepted a message. Whether it arrived is known only later. */
export interface PushTicket {
  id: string;
  to: string;
}

export interface PushFailure {
  to: string;
  cause: string;
  /** The app is gone from that phone. */
  isTokenDead: boolean;
}

/** Both reject if the service cannot be reached, and may then be called again. */
export interface PushChannel {
  send: (messages: PushMessage[]) => Promise<{ tickets: PushTicket[]; failures: PushFailure[] }>;
  readReceipts: (tickets: PushTicket[]) => Promise<PushFailure[]>;
}
