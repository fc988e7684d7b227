import type { GuideId } from '@crochet/pattern';
import type { ImageRequireSource } from 'react-native';

import backLoop from '../../../../../content/videos/back-loop.webp';
import backPost from '../../../../../content/videos/back-post.webp';
import bobble from '../../../../../content/videos/bobble.webp';
import chainVideo from '../../../../../content/videos/chain.mp4';
import chain from '../../../../../content/videos/chain.webp';
import changingColor from '../../../../../content/videos/changing-color.webp';
import dcIncrease from '../../../../../content/videos/dc-increase.webp';
import dc2tog from '../../../../../content/videos/dc2tog.webp';
import decrease from '../../../../../content/videos/decrease.webp';
import doubleCrochet from '../../../../../content/videos/double-crochet.webp';
import doubleTreble from '../../../../../content/videos/double-treble.webp';
import fasteningOff from '../../../../../content/videos/fastening-off.webp';
import frontLoop from '../../../../../content/videos/front-loop.webp';
import frontPost from '../../../../../content/videos/front-post.webp';
import grannyCluster from '../../../../../content/videos/granny-cluster.webp';
import halfDoubleCrochet from '../../../../../content/videos/half-double-crochet.webp';
import hdc2tog from '../../../../../content/videos/hdc2tog.webp';
import increase from '../../../../../content/videos/increase.webp';
import invisibleDecrease from '../../../../../content/videos/invisible-decrease.webp';
import joiningRound from '../../../../../content/videos/joining-round.webp';
import magicRingVideo from '../../../../../content/videos/magic-ring.mp4';
import magicRing from '../../../../../content/videos/magic-ring.webp';
import picot from '../../../../../content/videos/picot.webp';
import popcorn from '../../../../../content/videos/popcorn.webp';
import puff from '../../../../../content/videos/puff.webp';
import shell from '../../../../../content/videos/shell.webp';
import singleCrochetVideo from '../../../../../content/videos/single-crochet.mp4';
import singleCrochet from '../../../../../content/videos/single-crochet.webp';
import slipKnot from '../../../../../content/videos/slip-knot.webp';
import slipStitch from '../../../../../content/videos/slip-stitch.webp';
import treble from '../../../../../content/videos/treble.webp';
import turning from '../../../../../content/videos/turning.webp';
import vStitch from '../../../../../content/videos/v-stitch.webp';
import workingIntoChain from '../../../../../content/videos/working-into-chain.webp';
import type { VideoFile } from '../../services/StitchVideo';

/** The free videos. All others come from the server. */
export const BUNDLED_VIDEOS: Partial<Record<GuideId, VideoFile>> = {
  chain: chainVideo,
  'magic-ring': magicRingVideo,
  'single-crochet': singleCrochetVideo,
};

export const POSTERS: Record<GuideId, ImageRequireSource> = {
  'slip-knot': slipKnot,
  chain,
  'magic-ring': magicRing,
  'working-into-chain': workingIntoChain,
  turning,
  'joining-round': joiningRound,
  'changing-color': changingColor,
  'fastening-off': fasteningOff,
  'slip-stitch': slipStitch,
  'single-crochet': singleCrochet,
  'half-double-crochet': halfDoubleCrochet,
  'double-crochet': doubleCrochet,
  treble,
  'double-treble': doubleTreble,
  increase,
  'dc-increase': dcIncrease,
  decrease,
  'invisible-decrease': invisibleDecrease,
  hdc2tog,
  dc2tog,
  'back-loop': backLoop,
  'front-loop': frontLoop,
  'front-post': frontPost,
  'back-post': backPost,
  puff,
  bobble,
  popcorn,
  shell,
  'v-stitch': vStitch,
  picot,
  'granny-cluster': grannyCluster,
};
