import { useState } from 'react';

import { formatMoney } from '../../domain/money';
import { listRecordedUses } from '../../domain/usageEntry';
import { formatCount } from '../../text/counts';
import { formatFullDate } from '../../text/dates';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const PAGE_SIZE = 5;

function UsageRow({ usageEvent, onUndo }) {
  const { usageDate, valueAmount, currency } = usageEvent;
  const dateText = formatFullDate(usageDate);
  return (
    <ListRow
      leading={<IconTile icon="checkmark" tone="success" />}
      title={dateText}
      subtitle={valueAmount ? `Saved ${formatMoney(valueAmount, currency)}` : null}
      trailing={
        <Button
          variant="text"
          label="Undo"
          aria-label={`Undo the use on ${dateText}`}
          onPress={() => onUndo(usageEvent)}
        />
      }
    />
  );
}

export function UsageHistory({ benefit, onUndo }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const usageEvents = listRecordedUses(benefit);
  if (usageEvents.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your history" detail={formatCount(usageEvents.length, 'use')} />
      <RowGroup>
        {usageEvents.slice(0, visibleCount).map((usageEvent) => (
          <UsageRow key={usageEvent.id} usageEvent={usageEvent} onUndo={onUndo} />
        ))}
        {usageEvents.length > visibleCount && (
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
