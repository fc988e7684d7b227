import { createSectionExpander, type PatternContent, type Section, type SectionExpander } from '@crochet/pattern';

const expandersByPattern = new WeakMap<PatternContent, SectionExpander>();

/** Parses `pattern` once for all of its own sections. `section` can also be a colorway of one of them. */
export function getSectionExpander(pattern: PatternContent, section: Section): SectionExpander {
  if (!pattern.sections.includes(section)) {
    const sections = pattern.sections.map((other) => (other.id === section.id ? section : other));
    return createSectionExpander({ ...pattern, sections });
  }
  const expander = expandersByPattern.get(pattern) ?? createSectionExpander(pattern);
  expandersByPattern.set(pattern, expander);
  return expander;
}
