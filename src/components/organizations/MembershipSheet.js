import { useForm, useWatch } from 'react-hook-form';

import { OrganizationLogo } from './OrganizationLogo';
import { TierField } from './TierField';
import { listTierPrivileges, needsMembershipStartDate } from '../../domain/organizations';
import { useToday } from '../../queries/contexts';
import { useCreateMembership, useUpdateMembership } from '../../queries/memberships';
import { useOrganization } from '../../queries/organizations';
import { showToast } from '../../store/toastStore';
import { describeOrganization, getTierQuestion } from '../../text/organizations';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { FormDateField, FormTextField } from '../forms/FormFields';
import { createSubmitHandler } from '../forms/serverErrors';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';

const NICKNAME_LIMITS = getFieldLimits('MembershipInput', 'nickname');
const MESSAGE_BY_CODE = {
  unknown_tier: 'The tiers have just changed. Choose yours again.',
  organization_archived: 'This organization is no longer offered.',
  membership_limit: ({ limit }) => `You can add up to ${limit} organizations. Remove one first.`,
};

function describeForm(organization, today) {
  if (organization.tiers.length > 0) return getTierQuestion(organization);
  return describeOrganization(organization, listTierPrivileges(organization, null, today).length);
}

/** @param initialOrganization Fills the header until the organization with `orgId` has loaded. */
function MembershipSheet({ orgId, initialOrganization, membership, onSave, onClose }) {
  const today = useToday();
  const query = useOrganization(orgId);
  const organization = query.data;
  const form = useForm({
    defaultValues: {
      tier: membership?.tier ?? null,
      nickname: membership?.nickname ?? '',
      membershipStartDate: membership?.membershipStartDate ?? null,
    },
  });
  const { control, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;
  const tier = useWatch({ control, name: 'tier' });
  const hasTiers = organization?.tiers.length > 0;
  const hasDateField = organization && needsMembershipStartDate(organization, tier, today);
  const headerOrganization = organization ?? initialOrganization;

  const submitForm = createSubmitHandler(
    form,
    ({ nickname, membershipStartDate }) =>
      onSave(organization, {
        tier: hasTiers ? tier : null,
        nickname,
        ...(hasDateField && { membershipStartDate }),
      }),
    MESSAGE_BY_CODE,
  );

  return (
    <FormSheet
      title={headerOrganization?.name ?? 'Add Organization'}
      subtitle={organization && describeForm(organization, today)}
      leading={headerOrganization && <OrganizationLogo organization={headerOrganization} />}
      isDirty={isDirty}
      onClose={onClose}
    >
      {organization ? (
        <>
          {hasTiers && <TierField control={control} organization={organization} />}
          {hasDateField && (
            <FormDateField
              control={control}
              name="membershipStartDate"
              label="Member since (optional)"
              hint="Some benefits count from the day you joined."
              isClearable
            />
          )}
          <FormTextField
            control={control}
            name="nickname"
            rules={buildFieldRules(NICKNAME_LIMITS)}
            label="Nickname (optional)"
            placeholder="Work card"
            characterLimit={NICKNAME_LIMITS.maxLength}
            autoComplete="off"
            returnKeyType="done"
          />
          <ErrorBanner message={errors.root?.message} />
          <Button
            label={membership ? 'Save changes' : `Add ${organization.name}`}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      ) : (
        <QueryState query={query} skeleton={<Skeleton rowCount={2} />} />
      )}
    </FormSheet>
  );
}

/** Calls `onAdded` after the save, or `onClose` if the server already has the membership. */
export function AddMembershipSheet({ onAdded, ...sheetProps }) {
  const creation = useCreateMembership();

  async function addMembership({ id, name }, fields) {
    try {
      await creation.mutateAsync({ orgId: id, ...fields });
    } catch (error) {
      if (error.code !== 'duplicate_membership') throw error;
      showToast({ message: `${name} was already added` });
      sheetProps.onClose();
      return;
    }
    showToast({ message: `${name} added` });
    onAdded();
  }

  return <MembershipSheet onSave={addMembership} {...sheetProps} />;
}

export function EditMembershipSheet({ membership, onClose }) {
  const update = useUpdateMembership();

  async function saveMembership({ name }, fields) {
    await update.mutateAsync({ id: membership.id, ...fields });
    showToast({ message: `${name} updated` });
    onClose();
  }

  return (
    <MembershipSheet
      orgId={membership.orgId}
      membership={membership}
      onSave={saveMembership}
      onClose={onClose}
    />
  );
}
