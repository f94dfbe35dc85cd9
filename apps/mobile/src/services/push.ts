import type { Push } from '@drumbun/shared/contracts/pushes';

/** What a notification needs to lead to its screen. */
export type PushTarget = Pick<Push, 'kind' | 'routeId' | 'orderId'>;
export type Notice = PushTarget & Pick<Push, 'tag' | 'title' | 'body'>;

export interface PushGateway {
  /** Asks this device for leave to show notifications. */
  register(): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
  /**
   * Reports the signed-in user's pushes until the returned function is called. Each is then shown
   * as a notification, unless the listener answers that the user is already looking at it.
   */
  onReceive(listener: (push: Push) => { onScreen: boolean }): () => void;
  /** Looks for pushes now, when there is reason to expect one. */
  check(): void;
}

/** The device's own notifications. */
export interface Notifier {
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Replaces all that is scheduled. These show even while the app is closed. */
  schedule(notices: (Notice & { at: string })[]): Promise<void>;
  onTap(listener: (target: PushTarget) => void): () => void;
}

export interface PushServices {
  push: PushGateway;
  notifier: Notifier;
}
