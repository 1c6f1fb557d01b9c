import { useWatch } from 'react-hook-form';

import { useRowFormContext } from './rowFormContext';
import { buildBenefit } from '../../domain/benefits';
import { EDITOR_FORMS } from '../../domain/editorForms';
import { listUpcomingPeriods } from '../../domain/upcomingPeriods';
import { useToday } from '../../queries/contexts';
import { formatFullDate } from '../../text/dates';
import { BenefitCard } from '../benefits/BenefitRow';
import { findLimitError, getFieldLimits } from '../forms/fieldRules';
import { Field } from '../ui/Field';
import { ListRow, RowGroup } from '../ui/ListRow';

const PERIOD_COUNT = 3;
const PLACEHOLDER_ORGANIZATION = { name: 'Organization' };
const PERIOD_TITLES = {
  valid_from: 'Next periods',
  membership_start_date: 'Next periods for a member who joins today',
  birth_date: 'Next periods for a birthday today',
};

/** Returns the benefit of an eligible member whose own dates are today. */
function usePreviewBenefit() {
  const today = useToday();
  const values = useWatch({ control: useRowFormContext().form.control });
  const { schemaName, buildBody } = EDITOR_FORMS.privileges;
  const body = buildBody(values);
  const getValidNumber = (name) =>
    Number.isNaN(body[name]) || findLimitError(getFieldLimits(schemaName, name), body[name])
      ? null
      : body[name];
  const valueAmount = getValidNumber('valueAmount');

  return buildBenefit({
    privilege: {
      ...body,
      status: 'published',
      title: body.title.trim() || 'Title',
      renewInterval: getValidNumber('renewInterval') ?? 1,
      usesPerPeriod: getValidNumber('usesPerPeriod'),
      windowDays: getValidNumber('windowDays'),
      valueAmount,
      isCredit: body.isCredit && valueAmount !== null,
    },
    organization: { ...(values.organization ?? PLACEHOLDER_ORGANIZATION), status: 'published' },
    membership: { tier: body.eligibleTiers[0], membershipStartDate: today },
    birthDate: today,
    today,
  });
}

export function BenefitPreview() {
  return (
    <Field label="What members will see">
      <BenefitCard benefit={usePreviewBenefit()} />
    </Field>
  );
}

/** Hidden for a privilege whose only period is the range of its two dates. */
export function PeriodPreview() {
  const { privilege, anchorDate, today } = usePreviewBenefit();
  if (privilege.renewPeriod === 'none' && !privilege.windowDays) return null;
  const lines = listUpcomingPeriods(privilege, anchorDate, today, PERIOD_COUNT).map(
    ({ startDate, endDate }) => `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`,
  );
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        title={PERIOD_TITLES[privilege.renewAnchor]}
        subtitle={lines.join('\n') || 'None are left.'}
      />
    </RowGroup>
  );
}
