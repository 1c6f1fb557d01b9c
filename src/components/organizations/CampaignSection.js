import { listCurrentCampaigns } from '../../domain/organizations';
import { useToday } from '../../queries/contexts';
import { describeCampaignEnd } from '../../text/organizations';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** Renders nothing for an organization without a current campaign. */
export function CampaignSection({ organization, onOpenPage }) {
  const today = useToday();
  const campaigns = listCurrentCampaigns(organization, today);
  if (campaigns.length === 0) return null;
  return (
    <>
      <SectionHeader title="Current campaigns" />
      <RowGroup>
        {campaigns.map((campaign) => (
          <ListRow
            key={campaign.id}
            role="link"
            icon="megaphone-outline"
            title={campaign.title}
            subtitle={describeCampaignEnd(campaign, today)}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => onOpenPage(campaign.pageUrl, organization)}
          />
        ))}
      </RowGroup>
    </>
  );
}
