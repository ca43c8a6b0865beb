import type {NotificationService} from '@/services/NotificationService';

export function createNotificationService(): NotificationService {
  return {};
}
