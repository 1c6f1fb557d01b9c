import { useReviewCounts } from '../../queries/editor';
import { formatCount, joinDetails } from '../../text/counts';
import { Banner } from '../ui/Banner';

/** Hidden until the counts load. If they fail to, it still leads to the review list. */
export function ReviewBanner({ onPress }) {
  const { data, isError } = useReviewCounts();
  if (!data) {
    return isError && <Banner tone="neutral" icon="flag" title="Review list" onPress={onPress} />;
  }
  const [firstPart, ...otherParts] = [
    [data.reportCount, 'member report'],
    [data.suggestionCount, 'suggestion'],
    [data.unverifiedCount, 'unchecked privilege'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  if (!firstPart) return null;
  return (
    <Banner
      icon="flag"
      title={`${firstPart} to review`}
      message={otherParts.length > 0 ? joinDetails(...otherParts) : null}
      onPress={onPress}
    />
  );
}
