import { useNavigation } from '@react-navigation/native';

import { UsedIndicator } from './UsedIndicator';
import { useStateActions } from '../../queries/stateActions';
import { useOpenPage } from '../offers/useOpenPage';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/Screen';

export function PrivilegeFooter({ benefit, isConfirmingUse, onMarkUsed }) {
  const navigation = useNavigation();
  const { recordOfferClick } = useStateActions();
  const { openPage, brokenPageSheet } = useOpenPage();
  const { privilege, organization, membership, isEligible } = benefit;
  const isMarkedUsed = isEligible && (isConfirmingUse || benefit.status === 'used');

  function openOffer() {
    const isOpened = openPage(privilege.redeemUrl, organization);
    if (isOpened && membership) recordOfferClick(privilege);
  }

  return (
    <>
      <ButtonRow>
        {isMarkedUsed && <UsedIndicator />}
        {isEligible && benefit.isAvailable && !isMarkedUsed && (
          <Button variant="secondary" icon="checkmark" label="Mark as used" onPress={onMarkUsed} />
        )}
        <Button
          variant={membership ? 'primary' : 'secondary'}
          label="Go to offer"
          trailingIcon="open-outline"
          onPress={openOffer}
        />
        {!membership && (
          <Button
            label="Add organization"
            onPress={() => navigation.navigate('AddOrganization', { orgId: organization.id })}
          />
        )}
      </ButtonRow>
      {brokenPageSheet}
    </>
  );
}
