interface Block {
  mean: number;
  weight: number;
  length: number;
}

/** Returns the non-decreasing sequence nearest to `values` by weighted least squares (pool adjacent violators). */
export function fitMonotonic(values: readonly number[], weights: readonly number[]): number[] {
  const blocks: Block[] = [];
  values.forEach((value, index) => {
    const block = { mean: value, weight: weights[index] ?? 1, length: 1 };
    for (let last = blocks[blocks.length - 1]; last && last.mean >= block.mean; last = blocks[blocks.length - 1]) {
      block.weight += last.weight;
      block.mean += ((last.mean - block.mean) * last.weight) / block.weight;
      block.length += last.length;
      blocks.pop();
    }
    blocks.push(block);
  });
  const fitted: number[] = [];
  for (const { mean, length } of blocks) {
    for (let count = 0; count < length; count++) fitted.push(mean);
  }
  return fitted;
}
