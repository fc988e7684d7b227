import type { Settings } from '../../settings/parseSettings';

const HTML_SPECIAL_CHARACTER = /[&<>"]/g;

function escapeHtml(text: string): string {
  return text.replace(HTML_SPECIAL_CHARACTER, (character) => `&#${character.charCodeAt(0)};`);
}

/** Replaces the placeholders of a legal page. What is not configured refers the reader to the app's store listing. */
export function fillInPublisher(template: string, { name, email }: Settings['publisher']): string {
  const nameHtml = escapeHtml(name ?? 'the publisher of this app');
  const contactHtml =
    email === undefined
      ? "through the app's page in the App Store or Google Play"
      : `at <a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
  return template.replace('{{publisher}}', () => nameHtml).replace('{{contact}}', () => contactHtml);
}
