// The entry point of `pattern:check`. It loads no schema, guide or explanation, so that the command starts sooner.
export { applyFirstFixes } from './fixes/applyFix';
export { checkPatternText } from './fixes/checkPattern';
