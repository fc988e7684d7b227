import type { TextRecognizer } from '@crochet/mobile/src/services/TextRecognizer';

const SAMPLE_TEXT = 'Sample from the fake text recognizer\nRnd 1: 6 sc in magic ring (6)\nRnd 2: inc in each st (12)';
const LINE_WIDTH = 400;
const LINE_HEIGHT = 20;

export class FakeTextRecognizer implements TextRecognizer {
  /** The text of each following image. Sample text follows the last. */
  readonly nextTexts: string[] = [];

  readonly recognizeLines: TextRecognizer['recognizeLines'] = () => {
    const lines = (this.nextTexts.shift() ?? SAMPLE_TEXT).split('\n').map((text, index) => {
      const [top, bottom] = [index * LINE_HEIGHT, (index + 1) * LINE_HEIGHT];
      const corners = [
        { x: 0, y: top },
        { x: LINE_WIDTH, y: top },
        { x: LINE_WIDTH, y: bottom },
        { x: 0, y: bottom },
      ] as const;
      return { text, corners };
    });
    return Promise.resolve(lines);
  };
}
