import { NotificationsScreen } from './NotificationsScreen';

export const notificationRoutes = { Notifications: NotificationsScreen };
