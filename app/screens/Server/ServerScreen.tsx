import { useMutation } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout.tsx';
import { Button } from '../../components/Button.tsx';
import { FormTextField } from '../../components/FormTextField.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { useAppScope, useSessionStore } from '../../hooks/useScopes.ts';
import { useServerSelection } from '../../hooks/useServerSelection.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';
import { serverUrlSchema } from './serverUrlSchema.ts';

const formSchema = z.object({ serverUrl: serverUrlSchema });

export function ServerScreen({ navigation }: AuthScreenProps<'Server'>): ReactNode {
  const { t } = useTranslation();
  const { defaultServerUrl } = useAppScope().device;
  const customServerUrl = useSessionStore(({ serverUrl }) =>
    serverUrl === defaultServerUrl ? null : serverUrl,
  );
  const selectServer = useServerSelection();

  const connectToServer = async (serverUrl: string): Promise<void> => {
    await selectServer(serverUrl);
    // A new sign-in form cannot send this server a password that was typed for another.
    navigation.reset({ index: 1, routes: [{ name: 'Landing' }, { name: 'SignIn' }] });
  };
  const defaultConnection = useMutation({ mutationFn: connectToServer });
  const form = useSubmitForm(formSchema, { serverUrl: customServerUrl ?? '' }, ({ serverUrl }) =>
    connectToServer(serverUrl),
  );

  return (
    <AuthLayout title={t('auth.serverTitle')} subtitle={t('auth.serverSubtitle')}>
      <FormTextField
        autoFocus
        control={form.control}
        name="serverUrl"
        label={t('auth.serverUrl')}
        placeholder={t('auth.serverUrlPlaceholder')}
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.submitError ?? defaultConnection.error} />
      <Button label={t('auth.connect')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {customServerUrl !== null && defaultServerUrl !== null && (
        <Button
          label={t('auth.useDefaultServer')}
          variant="text"
          isLoading={defaultConnection.isPending}
          onPress={() => defaultConnection.mutate(defaultServerUrl)}
        />
      )}
    </AuthLayout>
  );
}
