import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow } from '../../../components/List';
import { TextField } from '../../../components/TextField';
import type { ViewerPage } from '../hooks/useViewerPage';

export function PasswordForm({ page: { connection, dispatchAction, state } }: { page: ViewerPage }): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const [password, setPassword] = useState('');
  const { isPending, isRetry } = state.passwordRequest ?? {};

  function submitPassword(): void {
    if (password === '' || isPending) return;
    dispatchAction({ type: 'passwordSubmitted' });
    connection.postMessage({ type: 'submitPassword', password });
    setPassword('');
  }

  return (
    <ScrollView contentContainerClassName="p-4" keyboardShouldPersistTaps="handled">
      <View className="rounded-card bg-card pt-1">
        <ListRow icon={LockKeyhole} iconColor="violet" title={t('password.title')} subtitle={t('password.message')} />
        <View className="gap-4 p-3.5">
          <TextField
            autoFocus
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            submitBehavior="submit"
            label={t('password.label')}
            value={password}
            error={isRetry ? t('password.incorrect') : null}
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
          />
          <Button label={tCommon('open')} isLoading={isPending} isDisabled={password === ''} onPress={submitPassword} />
        </View>
      </View>
    </ScrollView>
  );
}
