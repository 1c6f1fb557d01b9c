import { useNavigation } from '@react-navigation/native';

import { useStateActions } from '../../queries/stateActions';
import { MEMBER_DATES } from '../../text/privilegeDetail';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

function IneligibilityNotice({ benefit }) {
  const navigation = useNavigation();
  const { privilege, organization, membership, isOffered } = benefit;
  if (!isOffered) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        title="This benefit was withdrawn"
        message="It stays here for your records, and you won't get reminders for it."
      />
    );
  }
  if (!membership) {
    return (
      <Banner
        tone="accent"
        icon="lock-closed-outline"
        title={`Are you with ${organization.name}?`}
        message="Add it to track this benefit and get a reminder before it ends."
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon="lock-closed-outline"
      title={`Only for ${privilege.eligibleTiers.join(', ')}`}
      message="If your tier has changed, edit it on the organization's page."
      onPress={() => navigation.navigate('OrganizationDetail', { orgId: organization.id })}
    />
  );
}

/** Says what keeps the member from using the benefit, and offers the step that resolves it. */
export function StatusNotices({ benefit, onAddDate }) {
  const { setFlags } = useStateActions();
  const { privilege, organization, state, status } = benefit;
  if (!benefit.isEligible) return <IneligibilityNotice benefit={benefit} />;

  const memberDate = MEMBER_DATES[privilege.renewAnchor];
  return (
    <>
      {state.dismissed && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          title="You've hidden this benefit"
          message="It shows only under All, and you won't get reminders for it."
        >
          <Button
            isCompact
            label="Show it again"
            onPress={() => setFlags(privilege, { dismissed: false })}
          />
        </Banner>
      )}
      {status === 'missing_anchor_date' && (
        <Banner
          tone="accent"
          icon={memberDate.icon}
          title={`This depends on your ${memberDate.noun}`}
          message="Add it to see when you can use this benefit, and to get reminders."
        >
          <Button isCompact label={`Add ${memberDate.noun}`} onPress={onAddDate} />
        </Banner>
      )}
      {privilege.requiresEnrollment && !state.isEnrolled && status !== 'expired' && (
        <Banner
          icon="create-outline"
          title="Enrollment needed"
          message={`Sign up for it with ${organization.name} before you use it.`}
        >
          <Button
            isCompact
            label="I've enrolled"
            onPress={() => setFlags(privilege, { isEnrolled: true })}
          />
        </Banner>
      )}
    </>
  );
}
