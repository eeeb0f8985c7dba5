import { FakePushService } from '../../dev/standIns/FakePushService';

export function createFakePush() {
  return new FakePushService();
}
