import { useNavigation } from '@react-navigation/native';

import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';
import { useAuthActions } from '../../queries/auth';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { FormTextField } from '../forms/FormFields';
import { AppText } from '../ui/AppText';

const PHONE_RULES = buildFieldRules(getFieldLimits('PhoneInput', 'phone'), {
  missing: 'Enter your phone number.',
});

export function PhoneSignInForm() {
  const navigation = useNavigation();
  const { requestPhoneCode } = useAuthActions();
  const accountForm = useAccountForm({ phone: '' }, async ({ phone }) => {
    navigation.navigate('PhoneCode', { codeRequest: await requestPhoneCode(phone) });
  });

  return (
    <>
      <FormTextField
        control={accountForm.form.control}
        name="phone"
        label="Phone number"
        icon="call-outline"
        hint="We'll text you a code. No password needed."
        rules={PHONE_RULES}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={accountForm.submitForm}
      />
      <SubmitButton accountForm={accountForm} label="Send code" />
      <AppText color="secondary" align="center">
        New here? The code also creates your account.
      </AppText>
    </>
  );
}
