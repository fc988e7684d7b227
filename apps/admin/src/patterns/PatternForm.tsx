import type { ReactElement } from 'react';
import { Create, Edit, Loading, SaveButton, SimpleForm, Toolbar, useNotify, useRecordContext } from 'react-admin';

import { FormLayout, FormSection } from '../ui/FormLayout';
import { NEW_PATTERN, toFormValues } from './formValues';
import { DetailsSection, ImageSection, PiecesSection, YamlInput, YarnSection } from './PatternSections';
import { PublishingSection } from './PublishingSection';
import { ReviewPanel } from './review/ReviewPanel';

const NEW_PATTERN_VALUES = toFormValues(NEW_PATTERN, new Date());

export function PatternCreate(): ReactElement {
  return (
    <Create title="New pattern" record={NEW_PATTERN_VALUES} mutationOptions={{ onError: useShowSaveError() }}>
      <PatternForm />
    </Create>
  );
}

export function PatternEdit(): ReactElement {
  return (
    <Edit mutationMode="pessimistic" redirect={false} mutationOptions={{ onError: useShowSaveError() }}>
      <PatternForm />
    </Edit>
  );
}

/** The message lists the rules that failed, so it stays until it is dismissed. */
function useShowSaveError(): (error: Error) => void {
  const notify = useNotify();
  return ({ message }) => notify(message, { type: 'error', multiLine: true, autoHideDuration: null });
}

function PatternForm(): ReactElement {
  const record = useRecordContext();
  // Until the pattern has been fetched, react-admin supplies its list item, which has no source.
  if (!record?.plainFields) {
    return <Loading />;
  }
  const toolbar = (
    <Toolbar>
      <SaveButton alwaysEnable />
    </Toolbar>
  );
  return (
    <SimpleForm noValidate warnWhenUnsavedChanges mode="onBlur" toolbar={toolbar}>
      <FormLayout preview={<ReviewPanel />}>
        <PublishingSection />
        <DetailsSection />
        <ImageSection />
        <YarnSection />
        <PiecesSection />
        <FormSection title="More">
          <YamlInput
            source="otherFieldsYaml"
            label="Other fields"
            helperText="YAML: gauge, stitchMultiple, fit, pair, notions, notes, specialStitches, finishing"
          />
        </FormSection>
      </FormLayout>
    </SimpleForm>
  );
}
