import { useState } from 'react';

import { formatMoney } from '../../domain/money';
import { listUses } from '../../domain/savings';
import { formatCount } from '../../text/counts';
import { formatFullDate } from '../../text/dates';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const PAGE_SIZE = 5;

function UsageRow({ use, onUndo }) {
  const { usageDate, valueAmount, currency } = use.event;
  const dateText = formatFullDate(usageDate);
  return (
    <ListRow
      leading={<IconTile icon="checkmark" tone="success" />}
      title={dateText}
      subtitle={valueAmount ? `Saved ${formatMoney(valueAmount, currency)}` : null}
      trailing={
        <IconButton
          icon="arrow-undo-outline"
          label={`Undo the use on ${dateText}`}
          onPress={() => onUndo(use)}
        />
      }
    />
  );
}

export function UsageHistory({ benefit, onUndo }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const uses = listUses([benefit]);
  if (uses.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your history" detail={formatCount(uses.length, 'use')} />
      <RowGroup>
        {uses.slice(0, visibleCount).map((use) => (
          <UsageRow key={use.id} use={use} onUndo={onUndo} />
        ))}
        {uses.length > visibleCount && (
          <Button
            variant="text"
            label="Show earlier uses"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
