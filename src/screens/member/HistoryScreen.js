import { useMemo, useState } from 'react';

import { buildSectionItems, SyncedList } from '../../components/benefits/SyncedList';
import { OrganizationTotals } from '../../components/history/OrganizationTotals';
import { SavingsChart } from '../../components/history/SavingsChart';
import { UseRow } from '../../components/history/UseRow';
import { UndoUseSheet } from '../../components/privilegeDetail/UndoUseSheet';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { formatMoney } from '../../domain/money';
import {
  groupUsesByMonth,
  listUseCurrencies,
  listUses,
  summarizeLastYear,
} from '../../domain/savings';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';
import { formatCount } from '../../text/counts';
import { formatMonthAndYear } from '../../text/dates';

function listItems(uses) {
  return buildSectionItems(
    groupUsesByMonth(uses).map((month) => ({
      title: formatMonthAndYear(month.monthStart),
      detail: formatCount(month.uses.length, 'use'),
      rows: month.uses,
    })),
  );
}

/** Shows one currency at a time, or the number of uses if none has a value. */
function HistorySummary({ uses }) {
  const today = useToday();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const currencies = listUseCurrencies(uses);
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : (currencies[0] ?? null);
  const { total, months, organizations } = summarizeLastYear(uses, currency, today);
  const formatTotal = (value) =>
    currency ? formatMoney(value, currency) : formatCount(value, 'use');
  return (
    <>
      {currencies.length > 1 && (
        <ChipGroup
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      <SavingsChart
        title={currency ? 'Saved in the last 12 months' : 'In the last 12 months'}
        total={total}
        months={months}
        formatTotal={formatTotal}
      />
      <OrganizationTotals organizations={organizations} formatTotal={formatTotal} />
    </>
  );
}

export function HistoryScreen({ navigation }) {
  const query = useBenefits();
  const [undoneUse, setUndoneUse] = useState(null);
  const uses = useMemo(() => query.data && listUses(query.data.benefits), [query.data]);
  const items = useMemo(() => uses && listItems(uses), [uses]);

  return (
    <Screen title="History">
      <SyncedList
        query={query}
        items={items}
        renderRow={(use) => <UseRow use={use} onUndo={setUndoneUse} />}
        header={uses?.length > 0 && <HistorySummary uses={uses} />}
        skeleton={<Skeleton hasHero />}
        emptyState={
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing used yet"
            message="Mark a benefit as used, and what you save adds up here."
            action={{ label: 'See my benefits', onPress: () => navigation.goBack() }}
          />
        }
      />
      {undoneUse && <UndoUseSheet use={undoneUse} onClose={() => setUndoneUse(null)} />}
    </Screen>
  );
}
