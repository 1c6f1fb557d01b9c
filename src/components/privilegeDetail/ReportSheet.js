import { useController, useForm } from 'react-hook-form';

import { useCreateReport } from '../../queries/privileges';
import { showToast } from '../../store/toastStore';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { FormTextField } from '../forms/FormFields';
import { createSubmitHandler } from '../forms/serverErrors';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { RadioOption } from '../ui/RadioOption';

const LABEL_BY_KIND = { wrong: 'Some details are wrong', ended: 'It has ended' };
const COMMENT_LIMITS = getFieldLimits('ReportInput', 'comment');

export function ReportSheet({ privilege, onClose }) {
  const createReport = useCreateReport(privilege.id);
  const form = useForm({ defaultValues: { kind: 'wrong', comment: '' } });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const { errors, dirtyFields, isSubmitting } = form.formState;

  const sendReport = createSubmitHandler(form, async (values) => {
    await createReport.mutateAsync(values);
    onClose();
    showToast({ message: 'Thanks. Our editors will check it.' });
  });

  return (
    <FormSheet
      title="What isn't right?"
      subtitle={privilege.title}
      isDirty={Boolean(dirtyFields.comment)}
      onClose={onClose}
    >
      {Object.entries(LABEL_BY_KIND).map(([kind, label]) => (
        <RadioOption
          key={kind}
          label={label}
          isSelected={kindField.value === kind}
          onPress={() => kindField.onChange(kind)}
        />
      ))}
      <FormTextField
        control={form.control}
        name="comment"
        rules={buildFieldRules(COMMENT_LIMITS)}
        label="Comment (optional)"
        placeholder="What did you find?"
        multiline
      />
      <ErrorBanner message={errors.root?.message} />
      <Button label="Send report" isLoading={isSubmitting} onPress={sendReport} />
    </FormSheet>
  );
}
