import { ChangeList } from './ChangeHistory';
import { describeFieldNames } from '../../text/editorFields';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** Shows the `changes` that were saved while the form was open, and offers `action` again. */
export function ConflictSheet({ noun, changes, conflictingNames, action, onSave, onClose }) {
  return (
    <Sheet title={`This ${noun} changed while you were editing`} onClose={onClose}>
      <ChangeList changes={changes} />
      {conflictingNames.length > 0 && (
        <Banner
          icon="git-merge-outline"
          title={`You both changed: ${describeFieldNames(conflictingNames)}`}
          message="If you save, your version replaces theirs."
        />
      )}
      <AppText color="secondary">
        Nothing you entered is lost. The form now has their changes, with yours on top.
      </AppText>
      <Button
        label={action.status ? `${action.label} anyway` : 'Save my changes'}
        onPress={onSave}
      />
      <Button variant="secondary" label="Review the form first" onPress={onClose} />
    </Sheet>
  );
}
