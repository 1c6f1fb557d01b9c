import { useFormState } from 'react-hook-form';

import { useRowFormContext } from './rowFormContext';
import { EDITOR_FORMS, selectRestoredStatus } from '../../domain/editorForms';
import { describeFieldNames } from '../../text/editorFields';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ButtonRow } from '../ui/Screen';

const SAVE_ACTION = { label: 'Save' };
const SAVE_DRAFT_ACTION = { label: 'Save draft' };
const PUBLISH_ACTION = { label: 'Publish', status: 'published' };

/** The main action is the last. */
function listActions(resource, savedRow) {
  if (savedRow?.status === 'archived') {
    return [SAVE_ACTION, { label: 'Restore', status: selectRestoredStatus(resource, savedRow) }];
  }
  const isDraft = EDITOR_FORMS[resource].hasDrafts && savedRow?.status !== 'published';
  return isDraft ? [SAVE_DRAFT_ACTION, PUBLISH_ACTION] : [SAVE_ACTION];
}

/** The save buttons. It names the invalid fields, which may be scrolled out of view. */
export function RowFormFooter() {
  const { resource, form, savedRow, isSaving, isSaved, lastAction, submitForm } =
    useRowFormContext();
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const actions = listActions(resource, savedRow);
  const invalidFieldsText = isSubmitted && describeFieldNames(Object.keys(errors));
  return (
    <>
      <ErrorBanner message={errors.root?.message} />
      {invalidFieldsText ? (
        <AppText role="alert" variant="captionStrong" color="urgent" numberOfLines={2}>
          Not saved. Check: {invalidFieldsText}
        </AppText>
      ) : null}
      <ButtonRow>
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant={action === actions.at(-1) ? 'primary' : 'secondary'}
            isLoading={isSaving && action.label === lastAction?.label}
            isDisabled={isSaved || (isSaving && action.label !== lastAction?.label)}
            onPress={() => submitForm(action)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
