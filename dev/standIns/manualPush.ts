import type { PushService } from '@/services/push';

export const manualPush: PushService = {};
