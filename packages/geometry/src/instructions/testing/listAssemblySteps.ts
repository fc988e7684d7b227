export function listAssemblySteps(pattern) {
  return pattern.sections.at(-1).steps.map(({ text }) => text);
}
