import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { signInCodeSchema } from '../../../../contracts/auth';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../../contracts/limits';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRequestErrorFormatter } from '../../../components/hooks/useRequestErrorFormatter';
import { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { requestSignInCode, signIn } from '../../../store/account/sagas';
import { toastShown } from '../../../store/toasts/slice';
import { SignInForm } from './SignInForm';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const t = useTranslator('account');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const formatError = useRequestErrorFormatter();
  const [resendCount, setResendCount] = useState(0);
  const verification = useSagaMutation((code: string) => signIn(email, code), {
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const resend = useSagaMutation(requestSignInCode, {
    onSuccess() {
      setResendCount(count => count + 1);
      verification.reset();
      dispatch(toastShown({ text: t('code.resent') }));
    },
    onError: error => dispatch(toastShown({ text: formatError(error) })),
  });
  return (
    <SignInForm
      key={resendCount}
      icon={MailOpen}
      heading={t('code.heading')}
      message={t('code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      field={{
        label: t('code.label'),
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        style: { fontSize: 28, letterSpacing: 8, textAlign: 'center' },
      }}
      schema={signInCodeSchema}
      invalidMessage={t('code.invalid', { length: SIGN_IN_CODE_LENGTH })}
      submitLabel={t('signIn')}
      submitsAutomatically
      request={verification}
    >
      <Button
        label={t('code.resend')}
        variant="plain"
        isLoading={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
      <Button label={t('code.changeEmail')} variant="plain" onPress={onChangeEmail} />
    </SignInForm>
  );
}
