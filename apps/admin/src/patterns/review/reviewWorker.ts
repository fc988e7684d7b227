import type { PatternFormValues } from '../formValues';
import { createReview } from './createReview';

addEventListener('message', ({ data }: MessageEvent<PatternFormValues>) => postMessage(createReview(data)));
