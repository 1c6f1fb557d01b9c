import { useState } from 'react';

import { BranchPreview } from '../../components/organizations/BranchPreview';
import { ActionRows } from '../../components/privilegeDetail/ActionRows';
import { FactsCard } from '../../components/privilegeDetail/FactsCard';
import { MemberDateSheet } from '../../components/privilegeDetail/MemberDateSheet';
import { PrivilegeFooter } from '../../components/privilegeDetail/PrivilegeFooter';
import { PrivilegeHero } from '../../components/privilegeDetail/PrivilegeHero';
import { PrivilegeMenu } from '../../components/privilegeDetail/PrivilegeMenu';
import { PromoCodeCard } from '../../components/privilegeDetail/PromoCodeCard';
import { ReportSheet } from '../../components/privilegeDetail/ReportSheet';
import { RulesCard } from '../../components/privilegeDetail/RulesCard';
import { StatusNotices } from '../../components/privilegeDetail/StatusNotices';
import { TermsSheet } from '../../components/privilegeDetail/TermsSheet';
import { UndoUseSheet } from '../../components/privilegeDetail/UndoUseSheet';
import { UsageHistory } from '../../components/privilegeDetail/UsageHistory';
import { UsageSheet } from '../../components/privilegeDetail/UsageSheet';
import { useUsageRecorder } from '../../components/privilegeDetail/useUsageRecorder';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useBenefit } from '../../queries/privileges';
import { useServices } from '../../services/context';
import { hideToast } from '../../store/toastStore';
import { buildShareMessage } from '../../text/privilegeDetail';

function PrivilegeDetail({ benefit, terms, query }) {
  const { sharing } = useServices();
  const { isConfirming, endConfirmation, recordUse } = useUsageRecorder(benefit);
  const [sheet, setSheet] = useState(null);
  const { privilege, today } = benefit;
  const isOngoing = benefit.isOffered && benefit.status !== 'expired';
  const hasBranches = isOngoing && privilege.channels.includes('in_store');
  const closeSheet = () => setSheet(null);

  function openSheet(name, params) {
    // A toast would cover the sheet's buttons.
    hideToast();
    endConfirmation();
    setSheet({ name, ...params });
  }

  function markUsed() {
    if (privilege.isCredit) openSheet('usage', { initialDate: today });
    else recordUse({ usageDate: today });
  }

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        onPress={() => sharing.shareText(buildShareMessage(benefit))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => openSheet('menu')}
      />
    </>
  );
  const footer = isOngoing && (
    <PrivilegeFooter benefit={benefit} isConfirmingUse={isConfirming} onMarkUsed={markUsed} />
  );

  return (
    <Screen actions={actions} footer={footer}>
      <ScrollBody>
        <PrivilegeHero benefit={benefit} />
        <StatusNotices benefit={benefit} onAddDate={() => openSheet('memberDate')} />
        {isOngoing && benefit.isEligible && privilege.promoCode && (
          <PromoCodeCard promoCode={privilege.promoCode} />
        )}
        <RulesCard rules={privilege.ruleSummary} />
        <ActionRows
          benefit={benefit}
          hasBranches={hasBranches}
          onEditDate={() => openSheet('memberDate')}
          onOpenTerms={() => openSheet('terms')}
        />
        <FactsCard benefit={benefit} />
        {hasBranches && (
          <>
            <SectionHeader title="Valid branches" />
            <BranchPreview orgId={privilege.orgId} privilegeId={privilege.id} />
          </>
        )}
        <UsageHistory benefit={benefit} onUndo={(use) => openSheet('undo', { use })} />
      </ScrollBody>
      {sheet?.name === 'menu' && (
        <PrivilegeMenu
          benefit={benefit}
          onRecordEarlierUse={(initialDate) => openSheet('usage', { initialDate })}
          onReport={() => openSheet('report')}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'usage' && (
        <UsageSheet
          benefit={benefit}
          initialDate={sheet.initialDate}
          onSave={recordUse}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'memberDate' && <MemberDateSheet benefit={benefit} onClose={closeSheet} />}
      {sheet?.name === 'undo' && <UndoUseSheet use={sheet.use} onClose={closeSheet} />}
      {sheet?.name === 'report' && <ReportSheet privilege={privilege} onClose={closeSheet} />}
      {sheet?.name === 'terms' && (
        <TermsSheet privilege={privilege} terms={terms} query={query} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function PrivilegeDetailScreen({ navigation, route }) {
  const { benefit, terms, isNotFound, query } = useBenefit(route.params.privilegeId);
  if (benefit) {
    return <PrivilegeDetail key={benefit.id} benefit={benefit} terms={terms} query={query} />;
  }
  return (
    <Screen>
      <ScrollBody>
        {isNotFound ? (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="We couldn't find this benefit"
            message="The link may be incomplete, or the benefit may have been removed."
            action={{
              label: 'See your benefits',
              onPress: () => navigation.popTo('Tabs', { screen: 'Benefits' }),
            }}
          />
        ) : (
          <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
