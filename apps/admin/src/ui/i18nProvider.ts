import { defaultI18nProvider, type I18nProvider } from 'react-admin';

const REPLACED_MESSAGES = new Map([
  ['ra.page.dashboard', 'Coming weeks'],
  ['ra.notification.created', 'Saved'],
  ['ra.notification.updated', 'Saved'],
  ['ra.notification.deleted', 'Deleted'],
  ['ra.auth.logout', 'Sign out'],
]);

export const i18nProvider: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => REPLACED_MESSAGES.get(key) ?? defaultI18nProvider.translate(key, options),
};
