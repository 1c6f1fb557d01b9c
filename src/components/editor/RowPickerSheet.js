import { useState } from 'react';

import { ShowMoreButton } from './ShowMoreButton';
import { useEditorRows } from '../../queries/editor';
import { describeRowOption, getRowName } from '../../text/editorLabels';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SearchField, useDebouncedText } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

function RowOption({ row, role, isSelected, onPress }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      leading={!row.orgId && <OrganizationLogo organization={row} size={38} />}
      title={getRowName(row)}
      subtitle={describeRowOption(row)}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'muted'}
        />
      }
      onPress={onPress}
    />
  );
}

function RowOptions({ resource, orgId, isMultiple, selectedIds, onPressRow }) {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedText(searchText);
  const query = useEditorRows(resource, { q, orgId });
  return (
    <>
      <SearchField
        placeholder={`Find ${resource}`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!query.items && <QueryState query={query} />}
      {query.items?.length === 0 && (
        <EmptyState
          icon="search"
          title={`No ${resource} found`}
          message={q ? 'Check the spelling, or try fewer words.' : 'Add one in the catalog first.'}
        />
      )}
      {query.items?.length > 0 && (
        <RowGroup>
          {query.items.map((row) => (
            <RowOption
              key={row.id}
              row={row}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={selectedIds.includes(row.id)}
              onPress={() => onPressRow(row)}
            />
          ))}
        </RowGroup>
      )}
      <ShowMoreButton query={query} />
    </>
  );
}

/** A searchable choice among the rows of `resource`, of one organization if `orgId` is given. */
export function RowPickerSheet({ title, subtitle, onClose, ...optionProps }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowOptions {...optionProps} />
      {optionProps.isMultiple && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}
