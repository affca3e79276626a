export type GuideRoutes = {
  Licences: undefined;
};
