import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnSheet } from './ColumnSheet';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { getFieldColumns, listUnusedColumns, setFieldColumns } from '../../domain/imports';
import { formatCount } from '../../text/counts';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

function MappingRow({ field, columns, ...touchableProps }) {
  const placeholder = field.required
    ? { text: 'Choose a column', color: 'urgent' }
    : { text: 'Not imported', color: 'muted' };
  const { text, color } = columns.length > 0 ? { text: columns.join(', ') } : placeholder;
  return (
    <Touchable label={`${field.label}: ${text}`} style={styles.row} {...touchableProps}>
      <AppText variant="small" color="secondary">
        {field.label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="smallStrong" color={color} align="right" style={styles.valueText}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} color="muted" />
      </View>
    </Touchable>
  );
}

/** Shows the columns of each field of `table`, and calls `onChange` with the edited table. */
export function ColumnMapping({ table, isLocked, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState(null);
  const visibleFields = table.fields.filter(
    (field) => isExpanded || field.required || getFieldColumns(table, field).length > 0,
  );
  const hiddenCount = table.fields.length - visibleFields.length;
  const unusedColumns = listUnusedColumns(table);

  function selectColumns(columns) {
    setEditedField(null);
    onChange(setFieldColumns(table, editedField, columns));
  }

  return (
    <>
      <SectionHeader title="Columns" />
      <Card style={styles.card}>
        {visibleFields.map((field) => (
          <MappingRow
            key={field.name}
            field={field}
            columns={getFieldColumns(table, field)}
            isDisabled={isLocked}
            onPress={() => setEditedField(field)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`Show ${formatCount(hiddenCount, 'more field')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      {unusedColumns.length > 0 && (
        <AppText variant="small" color="secondary">
          Columns left out: {unusedColumns.join(', ')}
        </AppText>
      )}
      {editedField && (
        <ColumnSheet
          field={editedField}
          columns={table.columns}
          selectedColumns={getFieldColumns(table, editedField)}
          onSelect={selectColumns}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  value: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  valueText: { flexShrink: 1 },
});
