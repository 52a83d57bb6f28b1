import MlKit, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type {TextRecognition} from './text-recognition';

export const textRecognition: TextRecognition = {
  async recognise(uri) {
    const {blocks} = await MlKit.recognize(uri, TextRecognitionScript.JAPANESE);
    return blocks
      .flatMap(block => block.lines)
      .map(({text, frame, cornerPoints}) => ({text, frame, cornerPoints}));
  },
};
