import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_INVITATION_CODE_LENGTH } from '../../../core/invitations.ts';
import { Button } from '../../components/Button.tsx';
import { FormTextField } from '../../components/FormTextField.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { createRequiredTextSchema } from '../../config/formSchemas.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { getErrorMessage } from '../../locales/errorMessages.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { useInvitationAcceptance } from './useInvitationAcceptance.ts';

const formSchema = z.object({ code: createRequiredTextSchema(MAX_INVITATION_CODE_LENGTH) });

export function JoinProjectScreen({
  route,
  navigation,
}: MainScreenProps<'JoinProject'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const linkCode = route.params?.code;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { code: linkCode ?? '' },
  });
  const { mutate: acceptInvitation, isPending } = useMutation({
    mutationFn: useInvitationAcceptance(),
    onSuccess(projectId) {
      if (navigation.isFocused()) navigation.replace('Project', { projectId });
    },
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit(({ code }) => acceptInvitation(code));

  useEffect(() => {
    if (linkCode && isOnline) acceptInvitation(linkCode);
  }, [linkCode, isOnline, acceptInvitation]);

  return (
    <ScrollScreen title={t('members.joinTitle')}>
      <Notice tone="accent" message={t('members.joinTip')} />
      <FormTextField
        control={control}
        name="code"
        label={t('members.code')}
        placeholder={t('members.codePlaceholder')}
        icon={Ticket}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('members.join')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </ScrollScreen>
  );
}
