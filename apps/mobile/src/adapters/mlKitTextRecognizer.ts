import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../services/TextRecognizer';

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks
      .flatMap(({ lines }) => lines)
      .flatMap(({ text, cornerPoints }) => (cornerPoints ? { text, corners: cornerPoints } : []));
  },
};
