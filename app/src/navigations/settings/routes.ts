export type SettingsRoutes = {Budgets: undefined; Faq: undefined};
