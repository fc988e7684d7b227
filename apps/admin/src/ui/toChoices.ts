export function toChoices(labelsById: Record<string, string>): { id: string; name: string }[] {
  return Object.entries(labelsById).map(([id, name]) => ({ id, name }));
}
