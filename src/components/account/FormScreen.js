import { StyleSheet, View } from 'react-native';

import { SubmitButton } from './SubmitButton';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Screen, ScrollBody } from '../ui/Screen';

/**
 * A screen with one form. Its button and its failure stay above the keyboard.
 *
 * @param {object} props.accountForm The result of `useAccountForm`.
 */
export function FormScreen({ title, icon, message, accountForm, submitLabel, children }) {
  return (
    <Screen title={title} footer={<SubmitButton accountForm={accountForm} label={submitLabel} />}>
      <ScrollBody>
        <View style={styles.fields}>
          {message && (
            <View style={styles.introduction}>
              <IconTile icon={icon} size={48} />
              <View style={styles.message}>
                <AppText color="secondary">{message}</AppText>
              </View>
            </View>
          )}
          {children}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingTop: SPACING.xs },
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  message: { flex: 1 },
});
