import { buildModel } from '../assembly/buildModel';
import { getDimensionName } from '../measurement/formatDimensions';
import { measureFinishedSize } from '../measurement/measureSize';
import type { ContentRule } from './contentRule';

const DIMENSIONS = ['widthCm', 'heightCm', 'lengthCm', 'circumferenceCm'] as const;
const MAX_RELATIVE_ERROR = 0.15;
const MAX_ABSOLUTE_ERROR_CM = 1;

export function isCloseInSize(sizeCm: number, expectedCm: number): boolean {
  return Math.abs(sizeCm - expectedCm) <= Math.max(MAX_ABSOLUTE_ERROR_CM, MAX_RELATIVE_ERROR * expectedCm);
}

/** The stated size is the one that the rows and the gauge give. Several pieces can be measured only when assembled. */
export const checkSizeMatches: ContentRule = (content) => {
  if (!content.assembly && buildModel(content).items.length !== 1) return [];
  const computedSize = measureFinishedSize(content);
  return DIMENSIONS.flatMap((dimension) => {
    const [stated, computed] = [content.finishedSize?.[dimension], computedSize?.[dimension]];
    if (stated === undefined || computed === undefined || isCloseInSize(stated, computed)) return [];
    return { message: `the stated ${getDimensionName(dimension)} is ${stated} cm, but the rows make ${computed} cm` };
  });
};
