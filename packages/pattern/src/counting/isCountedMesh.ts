import type { ChainNode, InstructionNode, StitchNode } from '../parser/syntaxTree';

function replacesSkippedStitches(chain: ChainNode, descendants: readonly InstructionNode[]): boolean {
  const next = descendants[descendants.indexOf(chain) + 1];
  return next?.kind === 'skip' && (next.placements[0]?.count?.values[0] ?? 1) === chain.quantity?.values[0];
}

/** True for moss stitch or mesh in the house style that writes "1 sc in next st", whose totals include the chains. */
export function isCountedMesh(descendants: readonly InstructionNode[], innerChains: readonly ChainNode[]): boolean {
  const stitches = descendants
    .filter((node) => node.kind === 'stitch')
    .filter(({ stitch }) => stitch.group !== 'decrease');
  const isSingle = ({ quantity }: StitchNode): boolean => quantity?.values[0] === 1;
  if (!stitches.some(isSingle) || stitches.some(({ quantity, placements }) => !quantity || placements.length === 0)) {
    return false;
  }
  const isMossStitch =
    stitches.every(({ stitch }) => stitch.id === 'sc') &&
    innerChains.every(({ quantity }) => quantity?.values[0] === 1);
  return (
    isMossStitch ||
    (stitches.every(isSingle) && innerChains.every((chain) => replacesSkippedStitches(chain, descendants)))
  );
}
