import { getSum } from '../math/numbers';
import { measureYarn } from '../measurement/measureYarn';
import type { ContentRule } from './contentRule';

/** The materials list enough yarn: of each color where they name colors, and otherwise in all. */
export const checkMaterialsCoverYarn: ContentRule = (content) => {
  const yarns = content.materials.filter(({ unit }) => unit === 'm');
  const lengths = measureYarn(content);
  const isByColor = yarns.some(({ colorKey }) => colorKey !== undefined);
  const requiredLengths = isByColor
    ? lengths
    : [{ colorKey: null, meters: getSum(lengths.map(({ meters }) => meters)) }];
  return requiredLengths.flatMap(({ colorKey, meters }) => {
    const listedMeters = getSum(
      yarns.filter((yarn) => colorKey === null || yarn.colorKey === colorKey).map(({ qty }) => qty),
    );
    const yarnName = colorKey === null ? 'yarn' : `colour ${colorKey}`;
    return listedMeters >= meters
      ? []
      : { message: `needs ${Math.ceil(meters)} m of ${yarnName}, but the materials list ${listedMeters} m` };
  });
};
