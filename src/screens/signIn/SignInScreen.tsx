import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { emailSchema } from '../../../contracts/auth';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRetainedState } from '../../components/hooks/useRetainedState';
import { useServices } from '../../components/hooks/useRuntime';
import { useSagaMutation } from '../../components/hooks/useSagaMutation';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { Screen } from '../../components/Screen';
import { requestSignInCode } from '../../store/account/sagas';
import { selectCodeRecipient } from '../../store/account/slice';
import { CodeStep } from './components/CodeStep';
import { SignInForm } from './components/SignInForm';

export function SignInScreen(): ReactElement {
  const t = useTranslator('account');
  const { clock } = useServices();
  // Pressing Home to open the mail app closes this screen, so it reopens at the code that is still valid.
  const codeRecipient = useSelectorWith(selectCodeRecipient, clock.getNow());
  const [{ email, isCodeSent }, setStep] = useState({ email: codeRecipient ?? '', isCodeSent: codeRecipient !== null });
  const [draft, setDraft] = useRetainedState('signIn/email', '');
  const codeRequest = useSagaMutation(requestSignInCode, {
    onSuccess: (_result, recipient) => {
      setDraft('');
      setStep({ email: recipient, isCodeSent: true });
    },
  });
  return (
    <Screen title={t('signIn')} isScrollable>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <SignInForm
          icon={Mail}
          heading={t('email.heading')}
          message={t('email.message')}
          field={{ label: t('email.label'), inputMode: 'email', autoComplete: 'email', enterKeyHint: 'send' }}
          initialText={draft || email}
          schema={emailSchema}
          invalidMessage={t('email.invalid')}
          submitLabel={t('email.submit')}
          request={codeRequest}
          onTextChange={setDraft}
        />
      )}
    </Screen>
  );
}
