import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PasswordSignInForm } from '../../components/account/PasswordSignInForm';
import { PhoneSignInForm } from '../../components/account/PhoneSignInForm';
import { WelcomeLayout } from '../../components/account/WelcomeLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/spacing';
import { useAuthMethods } from '../../queries/auth';

const METHOD_OPTIONS = [
  { value: 'email', label: 'Email', 'aria-label': 'Use email' },
  { value: 'phone', label: 'Phone', 'aria-label': 'Use phone' },
];

/** Every method is offered until the server rules it out, so a slow response hides none. */
const ASSUMED_METHODS = { phone: true, passwordReset: true };

export function SignInScreen() {
  const methods = useAuthMethods() ?? ASSUMED_METHODS;
  const [selectedMethod, setSelectedMethod] = useState('email');
  const isPhoneSelected = methods.phone && selectedMethod === 'phone';

  function selectMethod(method) {
    Keyboard.dismiss();
    setSelectedMethod(method);
  }

  return (
    <WelcomeLayout
      headline="Use what you're already entitled to."
      tagline="Every benefit from your bank, insurer and employer, with a nudge before it ends."
    >
      {methods.phone && (
        <SegmentedControl options={METHOD_OPTIONS} value={selectedMethod} onChange={selectMethod} />
      )}
      {/* Both forms stay mounted, so that changing the method keeps what was typed. */}
      <View style={isPhoneSelected ? styles.hidden : styles.form}>
        <PasswordSignInForm canResetPassword={methods.passwordReset} />
      </View>
      <View style={isPhoneSelected ? styles.form : styles.hidden}>
        <PhoneSignInForm />
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  hidden: { display: 'none' },
});
