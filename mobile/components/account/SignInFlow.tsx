import { emailSchema, signInCodeSchema } from '@kikicho/domain';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import { useFormatters } from '@/hooks/useFormatters';
import { goBack } from '@/services/navigation';
import { DisplayNameForm } from './DisplayNameForm';
import { SingleFieldForm } from './SingleFieldForm';

export function SignInFlow() {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const navigation = useNavigation();
  const { account } = useServices();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [email, setEmail] = useState('');

  async function requestCode(enteredEmail: string): Promise<void> {
    await account.requestSignInCode(enteredEmail, locale);
    setEmail(enteredEmail);
    setStep('code');
  }

  async function submitCode(code: string): Promise<void> {
    const user = await account.signIn(email, code);
    if (!user.displayName) setStep('name');
    else if (navigation.isFocused()) goBack();
  }

  if (step === 'name') return <DisplayNameForm />;
  if (step === 'email') {
    return (
      <SingleFieldForm
        key={step}
        title={t('account.signIn')}
        heading={t('account.emailHeading')}
        explanation={t('account.emailExplanation')}
        field={{
          label: t('account.email'),
          inputMode: 'email',
          autoComplete: 'email',
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        initialValue={email}
        schema={emailSchema}
        submitLabel={t('account.sendCode')}
        onSubmit={requestCode}
      />
    );
  }
  return (
    <SingleFieldForm
      key={step}
      title={t('account.signIn')}
      heading={t('account.codeHeading')}
      explanation={t('account.codeExplanation', { email })}
      field={{ label: t('account.code'), inputMode: 'numeric', autoComplete: 'one-time-code' }}
      schema={signInCodeSchema}
      submitLabel={t('account.signIn')}
      onSubmit={submitCode}
    >
      <Button
        variant="plain"
        label={t('account.requestNewCode')}
        onPress={() => setStep('email')}
      />
    </SingleFieldForm>
  );
}
