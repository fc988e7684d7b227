import type { PatternContent } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { countSectionCopies } from '../assembly/countCopies';
import { pluralize } from '../instructions/wording';
import type { ContentRule, RuleViolation } from './contentRule';

const JOINING_WORDS = /\b(?:sew|attach|join|pin|stitch|whipstitch|seam)\b/i;
const PLURAL_SUFFIX = /s$/;

/** Without assembly data, a step must name each further piece that has a start of its own, and join it. */
function checkWrittenJoins(content: PatternContent): RuleViolation[] {
  const joiningTexts = content.sections
    .flatMap(({ steps }) => steps.map(({ text }) => text.toLowerCase()))
    .filter((text) => JOINING_WORDS.test(text));
  return buildPieces(content)
    .workedPieces.slice(1)
    .filter(({ fabric }) => fabric.start !== 'line' || fabric.foundation.structure.nodes.length > 0)
    .filter(({ section }) => {
      const noun = section.name.toLowerCase().replace(PLURAL_SUFFIX, '');
      return !joiningTexts.some((text) => text.includes(noun) || text.includes(pluralize(noun)));
    })
    .map(({ section }) => ({ sectionName: section.name, message: 'is never attached' }));
}

/** Every piece belongs to the finished item, and is made as often as the assembly uses it. */
export const checkPiecesAreAttached: ContentRule = (content) => {
  if (!content.assembly) return checkWrittenJoins(content);
  const unattachedRoots = buildPieces(content).shapedPieces.filter(
    ({ parent, definition }, index) => index > 0 && !parent && !definition.separate,
  );
  return [
    ...unattachedRoots.map(({ section }) => ({ sectionName: section.name, message: 'is never attached' })),
    ...content.sections.flatMap((section) => {
      const usedCount = countSectionCopies(section, content);
      if (section.rows.length === 0 || usedCount === section.copyCount) return [];
      return {
        sectionName: section.name,
        message: `is made ${section.copyCount} times, but the assembly uses ${usedCount}`,
      };
    }),
  ];
};
