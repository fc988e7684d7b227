import { deriveRecordId } from '@crochet/contracts';
import type { Pattern, TermsStyle } from '@crochet/pattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import { createUserPattern } from '../patterns/createUserPattern';
import { saveEditedPattern } from './saveEditedPattern';

/** With neither `pattern` nor `projectId`, the editor starts a new pattern. */
export type EditorParams = {
  /** A user's pattern, which need not have been saved yet. */
  pattern?: Pattern;
  /** Edits the project's own copy of its pattern. */
  projectId?: string;
  /** The section to show first. */
  sectionId?: string;
  /** The id of a row or step in that section, which is then shown alone. */
  instructionId?: string;
};

export interface EditorTarget {
  original: Pattern;
  /** `undefined` if `original` is not stored yet. */
  updatedAt: string | undefined;
  /** Identifies the unsaved draft. */
  draftId: string;
  /** Stores `pattern` and leaves the editor. */
  savePattern: (pattern: Pattern, baseUpdatedAt: string | undefined) => void;
}

function createEmptyPattern(id: string, termsStyle: TermsStyle): Pattern {
  const content = { title: '', notes: [], termsStyle, colors: [], materials: [], specialStitches: [], sections: [] };
  return createUserPattern(content, id, 'manual');
}

/** Returns what the editor edits and where it saves, or `undefined` if the project has no pattern. */
export function useEditorTarget({ pattern, projectId }: EditorParams): EditorTarget | undefined {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { recordStore } = useStores();
  const { termsStyle } = useSettings();
  const [emptyPattern] = useState(() => createEmptyPattern(createId(), termsStyle));

  if (projectId === undefined) {
    const savePattern = (edited: Pattern, baseUpdatedAt: string | undefined): void => {
      saveEditedPattern(recordStore, edited, baseUpdatedAt);
      navigation.dispatch(StackActions.popTo('UserPattern', { patternId: edited.id }));
    };
    const record = pattern && recordStore.getRecord('pattern', pattern.id);
    const original = record?.data ?? pattern ?? emptyPattern;
    return { original, updatedAt: record?.updatedAt, draftId: pattern?.id ?? 'new', savePattern };
  }
  const recordId = deriveRecordId('projectPattern', projectId);
  const record = recordStore.getRecord('projectPattern', recordId);
  const savePattern = (edited: Pattern): void => {
    recordStore.updateRecord('projectPattern', recordId, { pattern: edited });
    navigation.goBack();
  };
  return record && { original: record.data.pattern, updatedAt: record.updatedAt, draftId: projectId, savePattern };
}
