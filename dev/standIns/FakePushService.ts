import type { PushDeviceRegistration } from '@moftah/api-client';

import type { PushMessage, PushPermission, PushService } from '@/services/push';

/** A PushService that grants or denies on demand and emits the messages that it is given. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** The answer to the system dialog. */
  dialogAnswer: PushPermission = 'granted';
  registration: PushDeviceRegistration | null = { platform: 'ios', token: 'fake-push-token' };
  private handler: ((message: PushMessage) => void) | null = null;
  private launchMessage: PushMessage | null = null;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.dialogAnswer;
    return this.permission;
  }

  async register(): Promise<PushDeviceRegistration | null> {
    return this.registration;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handler = handler;
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return () => {
      this.handler = null;
    };
  }

  /** Without a subscriber, message is kept for the next one, like a tap that starts the app. */
  emitMessage(message: PushMessage): void {
    if (this.handler) this.handler(message);
    else this.launchMessage = message;
  }
}
