import { MAX_CHECKPOINT_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@crochet/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { Tone } from '../../ui/theme';
import type { AnnotationKind } from './annotations';
import type { TextEntryForm } from './TextEntrySheet';

interface AnnotationStyle {
  /** Also stands for an empty text. */
  name: string;
  icon: LucideIcon;
  tone: Tone;
  form: TextEntryForm;
}

export const ANNOTATION_KINDS: readonly AnnotationKind[] = ['rowNote', 'mistakeFlag', 'checkpoint'];

export const ANNOTATION_STYLES: Record<AnnotationKind, AnnotationStyle> = {
  rowNote: {
    name: 'Note',
    icon: StickyNote,
    tone: 'warning',
    form: {
      noun: 'note',
      label: 'Your note',
      placeholder: 'Changed to the second ball here',
      maxLength: MAX_NOTE_LENGTH,
      isRequired: true,
    },
  },
  mistakeFlag: {
    name: 'Mistake',
    icon: Flag,
    tone: 'error',
    form: {
      noun: 'flag',
      label: 'What went wrong? (optional)',
      placeholder: 'One stitch short',
      maxLength: MAX_NOTE_LENGTH,
      isRequired: false,
    },
  },
  checkpoint: {
    name: 'Checkpoint',
    icon: MapPin,
    tone: 'primary',
    form: {
      noun: 'checkpoint',
      label: 'Name (optional)',
      placeholder: 'Counted and correct',
      hint: 'A checkpoint saves this stitch, so that you can return to it.',
      maxLength: MAX_CHECKPOINT_LABEL_LENGTH,
      isRequired: false,
    },
  },
};
