export type SettingsRoutes = {
  Budgets: undefined;
  Categories: undefined;
  Faq: undefined;
  Wallpaper: undefined;
};
