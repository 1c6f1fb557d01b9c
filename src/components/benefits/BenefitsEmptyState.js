import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../ui/EmptyState';

const CONTENT_BY_TAB = {
  active: {
    icon: 'gift-outline',
    title: 'Nothing to use right now',
    message: 'Benefits that you have used, or that start later, are under All.',
  },
  expiring: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing is about to end',
    message: 'A benefit shows up here in its last 7 days.',
  },
  unused: {
    icon: 'trophy-outline',
    tone: 'success',
    title: 'Nothing left unused',
    message: 'Benefits come back here when they renew.',
  },
  all: {
    icon: 'gift-outline',
    title: 'No benefits yet',
    message:
      'Your organizations have none for your tier at the moment. New ones appear here by themselves.',
  },
};

/** The empty state of one tab, for a member who has organizations. */
export function BenefitsEmptyState({ tab, onShowAll }) {
  const navigation = useNavigation();
  const action =
    tab === 'all'
      ? {
          label: 'Add Organization',
          icon: 'add',
          onPress: () => navigation.navigate('AddOrganization'),
        }
      : { label: 'See all benefits', variant: 'secondary', onPress: onShowAll };
  return <EmptyState {...CONTENT_BY_TAB[tab]} action={action} />;
}
