import { useReviewCounts } from '../../queries/review';
import { describeReviewCounts } from '../../text/review';
import { Banner } from '../ui/Banner';

/** Hidden until the counts load. If they fail to, it still leads to the review list. */
export function ReviewBanner({ onPress }) {
  const { data: counts, isError } = useReviewCounts();
  if (!counts) {
    return isError && <Banner tone="neutral" icon="flag" title="Review list" onPress={onPress} />;
  }
  const title = describeReviewCounts(counts);
  return title && <Banner icon="flag" title={title} onPress={onPress} />;
}
