export type ProfileParamList = {
  Profile: undefined;
};

export const profileRoutes = <></>;
