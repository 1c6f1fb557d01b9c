import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function OrganizationTotals({ organizations, formatTotal }) {
  if (organizations.length === 0) return null;
  return (
    <>
      <SectionHeader title="By organization" detail="Last 12 months" />
      <RowGroup>
        {organizations.map(({ organization, total }) => (
          <ListRow
            key={organization.id}
            leading={<OrganizationLogo organization={organization} size={32} />}
            title={organization.name}
            trailing={
              <AppText variant="cardTitle" color="accent">
                {formatTotal(total)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
