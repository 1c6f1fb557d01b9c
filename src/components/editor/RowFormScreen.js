import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChangeHistory } from './ChangeHistory';
import { ConflictSheet } from './ConflictSheet';
import { RowActions } from './RowActions';
import { RowFormContext } from './rowFormContext';
import { RowFormFooter } from './RowFormFooter';
import { useRowForm } from './useRowForm';
import { SPACING } from '../../constants/spacing';
import { EDITOR_FORMS } from '../../domain/editorForms';
import { useEditorRow } from '../../queries/editor';
import { PUBLICATION_STATUSES, RESOURCE_LABELS } from '../../text/editorLabels';
import { UnsavedInputGuard } from '../forms/UnsavedInput';
import { Pill } from '../ui/Pill';
import { QueryState } from '../ui/QueryState';
import { Screen, ScrollBody } from '../ui/Screen';

function RowForm({ title, resource, loadedRow, initialValues, extraAction, children }) {
  const navigation = useNavigation();
  const rowForm = useRowForm(resource, loadedRow, initialValues);
  const { form, savedRow, isSaved, conflict } = rowForm;
  const { isDirty } = useFormState({ control: form.control });
  const hasStatusPill =
    savedRow && (EDITOR_FORMS[resource].hasDrafts || savedRow.status === 'archived');

  // An effect, because the guard has to be rendered inactive before the screen can close.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <RowFormContext value={rowForm}>
      <Screen
        title={title}
        actions={hasStatusPill && <Pill {...PUBLICATION_STATUSES[savedRow.status]} />}
        footer={<RowFormFooter />}
      >
        <ScrollBody contentContainerStyle={styles.content}>
          {children}
          {savedRow && <RowActions extraAction={extraAction} />}
          {savedRow && <ChangeHistory rowId={savedRow.id} />}
        </ScrollBody>
      </Screen>
      <UnsavedInputGuard isActive={isDirty && !isSaved} />
      {conflict && (
        <ConflictSheet
          {...conflict}
          noun={RESOURCE_LABELS[resource].noun}
          action={rowForm.lastAction}
          onSave={() => rowForm.submitForm(rowForm.lastAction)}
          onClose={rowForm.dismissConflict}
        />
      )}
    </RowFormContext>
  );
}

/**
 * The frame of the four forms. It loads the row `id`, or starts a new one from `initialValues`.
 * `children` are the fields, and `extraAction` is a `ListRow` to show above Archive.
 */
export function RowFormScreen({ resource, id, ...formProps }) {
  const query = useEditorRow(resource, id);
  const title = `${id ? 'Edit' : 'New'} ${RESOURCE_LABELS[resource].noun}`;
  if (id && !query.data) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <QueryState query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <RowForm key={id} title={title} resource={resource} loadedRow={query.data} {...formProps} />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
