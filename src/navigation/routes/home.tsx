export type HomeParamList = {
  Search: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const homeRoutes = <></>;
