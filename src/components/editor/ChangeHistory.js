import { ShowMoreButton } from './ShowMoreButton';
import { useToday } from '../../queries/contexts';
import { useRowChanges } from '../../queries/editor';
import { joinDetails } from '../../text/counts';
import {
  CHANGE_ACTIONS,
  describeChangeAuthor,
  describeChangeTime,
  describeFieldNames,
} from '../../text/editorFields';
import { AppText } from '../ui/AppText';
import { ListRow, RowGroup } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

export function ChangeList({ changes }) {
  const today = useToday();
  if (changes.length === 0) return <AppText color="muted">No changes are recorded.</AppText>;
  return (
    <RowGroup>
      {changes.map((change) => (
        <ListRow
          key={change.id}
          icon={CHANGE_ACTIONS[change.action].icon}
          title={describeChangeAuthor(change)}
          subtitle={joinDetails(
            describeChangeTime(change, today),
            describeFieldNames(change.fieldNames),
          )}
        />
      ))}
    </RowGroup>
  );
}

export function ChangeHistory({ rowId }) {
  const query = useRowChanges(rowId);
  return (
    <>
      <SectionHeader title="Change history" />
      {query.items ? (
        <ChangeList changes={query.items} />
      ) : (
        <QueryState query={query} skeleton={<Skeleton rowCount={1} />} />
      )}
      <ShowMoreButton query={query} />
    </>
  );
}
