import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { UsedIndicator } from './UsedIndicator';
import { SPACING } from '../../constants/spacing';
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
          <Button
            style={styles.button}
            variant="secondary"
            icon="checkmark"
            label="Mark as used"
            onPress={onMarkUsed}
          />
        )}
        <Button
          style={styles.button}
          variant={membership ? 'primary' : 'secondary'}
          label="Go to offer"
          trailingIcon="open-outline"
          onPress={openOffer}
        />
        {!membership && (
          <Button
            style={styles.button}
            label="Add organization"
            onPress={() => navigation.navigate('AddOrganization', { orgId: organization.id })}
          />
        )}
      </ButtonRow>
      {brokenPageSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps two buttons on one line at a width of 320 pt.
  button: { paddingHorizontal: SPACING.sm },
});
