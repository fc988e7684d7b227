import { type Explanation, findGuideId, type GuideId } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { ExplanationDetails } from './ExplanationDetails';

interface ExplanationSheetProps {
  explanation: Explanation;
  onClose: () => void;
}

export function ExplanationSheet({ explanation, onClose }: ExplanationSheetProps): ReactElement {
  const navigation = useNavigation();
  const guideId = explanation.stitch && findGuideId(explanation.stitch, explanation.loop);
  const openGuideEntry = (id: GuideId): void => {
    onClose();
    navigation.navigate('GuideEntry', { id });
  };
  return (
    <Sheet title={explanation.title} onClose={onClose}>
      <ExplanationDetails explanation={explanation}>
        {guideId && (
          <Button label="Watch video" variant="secondary" icon={Play} onPress={() => openGuideEntry(guideId)} />
        )}
      </ExplanationDetails>
    </Sheet>
  );
}
