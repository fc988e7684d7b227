import { defaultI18nProvider, type I18nProvider } from 'react-admin';

const REPLACED_MESSAGES = new Map([
  ['ra.page.dashboard', 'Coming weeks'],
  ['ra.notification.created', 'Saved'],
  ['ra.notification.updated', 'Saved'],
  ['ra.notification.deleted', 'Deleted'],
  ['ra.message.invalid_form', 'Please correct the marked fields.'],
  ['ra.navigation.no_filtered_results', 'Nothing matches.'],
  ['ra.auth.logout', 'Sign out'],
]);

export const i18nProvider: I18nProvider = {
  ...defaultI18nProvider,
  translate(key, options?: { recordRepresentation?: string }) {
    const message = key === 'ra.page.edit' ? options?.recordRepresentation : REPLACED_MESSAGES.get(key);
    return message ?? defaultI18nProvider.translate(key, options);
  },
};
