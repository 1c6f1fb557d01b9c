import { useForm } from 'react-hook-form';

import { useCreateSuggestion } from '../../queries/organizations';
import { showToast } from '../../store/toastStore';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { FormTextField } from '../forms/FormFields';
import { createSubmitHandler } from '../forms/serverErrors';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { IconTile } from '../ui/IconTile';

const NAME_LIMITS = getFieldLimits('SuggestionInput', 'name');
const COMMENT_LIMITS = getFieldLimits('SuggestionInput', 'comment');

export function SuggestionSheet({ initialName, onClose }) {
  const creation = useCreateSuggestion();
  const form = useForm({ defaultValues: { name: initialName, comment: '' } });
  const { control, formState } = form;
  const submitForm = createSubmitHandler(form, async (values) => {
    await creation.mutateAsync(values);
    showToast({ message: 'Thanks! Our editors will take a look.' });
    onClose();
  });

  return (
    <FormSheet
      title="Suggest an organization"
      subtitle="Our editors review every suggestion."
      leading={<IconTile icon="bulb-outline" size={46} />}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        rules={buildFieldRules(NAME_LIMITS, { missing: "Enter the organization's name." })}
        label="Organization name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('comment')}
      />
      <FormTextField
        control={control}
        name="comment"
        rules={buildFieldRules(COMMENT_LIMITS)}
        label="Details (optional)"
        placeholder="Its website, or a benefit you know of"
        hint="Leave out account numbers and other personal details."
        multiline
      />
      <ErrorBanner message={formState.errors.root?.message} />
      <Button label="Send suggestion" isLoading={formState.isSubmitting} onPress={submitForm} />
    </FormSheet>
  );
}
