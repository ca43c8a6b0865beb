export interface NotificationService {}
