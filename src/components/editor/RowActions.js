import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useRowFormContext } from './rowFormContext';
import { getRowName, RESOURCE_LABELS } from '../../text/editorLabels';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow, RowGroup } from '../ui/ListRow';

const ARCHIVE_ACTION = { label: 'Archive', status: 'archived' };

/** What can be done with a saved row besides editing it. */
export function RowActions({ extraAction }) {
  const { resource, form, savedRow, submitForm } = useRowFormContext();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  const { noun, archiveEffect } = RESOURCE_LABELS[resource];
  const isArchived = savedRow.status === 'archived';

  function archiveRow() {
    setIsConfirming(false);
    submitForm(ARCHIVE_ACTION);
  }

  if (isArchived && !extraAction) return null;
  const message = [
    savedRow.status === 'published' && archiveEffect,
    isDirty && 'Your edits are saved with it.',
    'You can restore it later.',
  ];
  return (
    <>
      <RowGroup>
        {extraAction}
        {!isArchived && (
          <ListRow
            icon="archive-outline"
            title={`Archive ${noun}`}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={`Archive “${getRowName(savedRow)}”?`}
          message={message.filter(Boolean).join(' ')}
          confirmLabel={ARCHIVE_ACTION.label}
          onConfirm={archiveRow}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
