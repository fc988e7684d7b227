import { type Session, sessionSchema } from '@crochet/contracts';

const STORAGE_KEY = 'editorSession';

export function findSession(): Session | undefined {
  return sessionSchema.safeParse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null')).data;
}

export function storeSession(session: Session | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}
