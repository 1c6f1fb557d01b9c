import { Banner } from '../ui/Banner';

/** For a membership that was added before its organization had tiers. */
export function TierPrompt({ organization, onPress }) {
  return (
    <Banner
      icon="ribbon"
      title="Choose your tier"
      message={`${organization.name} now has tiers. Pick yours to see all your benefits.`}
      onPress={onPress}
    />
  );
}
