import { useMemo } from 'react';

import { BenefitList } from '../../components/benefits/BenefitList';
import { buildSectionItems } from '../../components/benefits/SyncedList';
import { useOpenPage } from '../../components/offers/useOpenPage';
import { BranchPreview } from '../../components/organizations/BranchPreview';
import { CampaignSection } from '../../components/organizations/CampaignSection';
import { OrganizationHero } from '../../components/organizations/OrganizationHero';
import { TierPrompt } from '../../components/organizations/TierPrompt';
import { useMembershipActions } from '../../components/organizations/useMembershipActions';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import {
  buildNonMemberBenefits,
  partitionTierBenefits,
  summarizeMemberships,
} from '../../domain/organizations';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';
import { useOrganization } from '../../queries/organizations';
import { useProfile } from '../../queries/profile';
import { NO_LONGER_OFFERED_BADGE } from '../../text/badges';
import { getEditLabel } from '../../text/organizations';

const TITLE = 'Organization';

function listMemberSections({ membership, benefits }, today) {
  const { usableBenefits, otherBenefits } = partitionTierBenefits(benefits, today);
  return [
    {
      title: membership.tier ? `Your ${membership.tier} benefits` : 'Your benefits',
      rows: usableBenefits,
    },
    { title: 'Not active right now', rows: otherBenefits },
  ];
}

/** @param summary Undefined if the member has not added `organization`. */
function useBenefitItems(organization, summary) {
  const today = useToday();
  const { birthDate } = useProfile();
  return useMemo(() => {
    const sections = summary
      ? listMemberSections(summary, today)
      : [
          {
            title: 'Member benefits',
            rows: buildNonMemberBenefits(organization, birthDate, today),
          },
        ];
    return buildSectionItems(
      sections.map((section) => ({ ...section, detail: section.rows.length })),
    );
  }, [organization, summary, birthDate, today]);
}

function OrganizationDetail({ navigation, query, summary }) {
  const organization = query.data;
  const isOffered = organization.status === 'published';
  const items = useBenefitItems(organization, summary);
  const { openPage, brokenPageSheet } = useOpenPage();
  const { openEdit, openRemove, membershipSheet } = useMembershipActions({
    onRemoved: () => navigation.popTo('Tabs', { screen: 'Organizations' }),
  });

  const heroActions = [
    {
      role: 'link',
      icon: 'globe-outline',
      label: 'Website',
      onPress: () => openPage(organization.websiteUrl, organization),
    },
    summary?.isOffered && {
      icon: 'create-outline',
      label: getEditLabel(organization),
      onPress: () => openEdit(summary),
    },
    summary && { icon: 'trash-outline', label: 'Remove', onPress: () => openRemove(summary) },
  ];
  const header = (
    <>
      <OrganizationHero
        organization={organization}
        membership={summary?.membership}
        actions={heroActions.filter(Boolean)}
      />
      {summary?.isTierMissing && (
        <TierPrompt organization={organization} onPress={() => openEdit(summary)} />
      )}
      <CampaignSection organization={organization} onOpenPage={openPage} />
    </>
  );
  const emptyState = isOffered ? (
    <EmptyState
      icon="gift-outline"
      title="No benefits right now"
      message="New ones appear here as soon as they're published."
    />
  ) : (
    <Banner
      tone="neutral"
      icon={NO_LONGER_OFFERED_BADGE.icon}
      title={NO_LONGER_OFFERED_BADGE.label}
      message="Perkbell doesn't list this organization's benefits any more, and their reminders have stopped."
    />
  );
  const branchSection = isOffered && (
    <>
      <SectionHeader title="Branches" />
      <BranchPreview orgId={organization.id} />
    </>
  );
  const addButton = !summary && isOffered && (
    <Button
      icon="add"
      label="Add to my organizations"
      onPress={() => navigation.navigate('AddOrganization', { orgId: organization.id })}
    />
  );

  return (
    <Screen title={TITLE} footer={addButton}>
      <BenefitList
        query={query}
        items={items}
        hasOrganizationNames={false}
        header={header}
        emptyState={emptyState}
        footer={branchSection}
      />
      {membershipSheet}
      {brokenPageSheet}
    </Screen>
  );
}

export function OrganizationDetailScreen({ navigation, route }) {
  const { orgId } = route.params;
  const today = useToday();
  const benefitsQuery = useBenefits();
  const organizationQuery = useOrganization(orgId);
  const { data } = benefitsQuery;
  const summary = useMemo(
    () => data && summarizeMemberships(data, today).find((item) => item.organization.id === orgId),
    [data, today, orgId],
  );
  const isSyncPending =
    !data || (!summary && data.memberships.some((item) => item.orgId === orgId));

  if (isSyncPending || !organizationQuery.data) {
    return (
      <Screen title={TITLE}>
        <ScrollBody>
          <QueryState
            query={isSyncPending ? benefitsQuery : organizationQuery}
            skeleton={<Skeleton hasHero />}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return <OrganizationDetail navigation={navigation} query={organizationQuery} summary={summary} />;
}
