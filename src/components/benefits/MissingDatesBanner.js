import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../text/counts';
import { Banner } from '../ui/Banner';

/** Asks for one date at a time, and opens a benefit that takes it. `benefits` all lack a date. */
export function MissingDatesBanner({ benefits }) {
  const navigation = useNavigation();
  if (benefits.length === 0) return null;

  const [{ id, privilege, organization }] = benefits;
  const isBirthday = privilege.renewAnchor === 'birth_date';
  return (
    <Banner
      tone="accent"
      icon={isBirthday ? 'gift' : 'calendar'}
      title={isBirthday ? 'Add your birthday' : `When did you join ${organization.name}?`}
      message={`${formatCount(benefits.length, 'benefit is', 'benefits are')} waiting for a date.`}
      onPress={() => navigation.navigate('PrivilegeDetail', { privilegeId: id })}
    />
  );
}
