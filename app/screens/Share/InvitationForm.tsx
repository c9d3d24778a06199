import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { INVITATION_ROLES } from '../../../core/invitations.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { DiscardGuard } from '../../components/DiscardGuard.tsx';
import { FadeIn } from '../../components/FadeIn.tsx';
import { FormTextField } from '../../components/FormTextField.tsx';
import { showToast } from '../../components/toasts.ts';
import { emailSchema } from '../../config/formSchemas.ts';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useMemberActions } from '../../hooks/useMembers.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import { getErrorMessage } from '../../locales/errorMessages.ts';
import { RolePicker } from './RolePicker.tsx';

const invitationSchema = z.object({ inviteEmail: emailSchema, role: z.enum(INVITATION_ROLES) });

export function InvitationForm(): ReactNode {
  const { t } = useTranslation();
  const { title } = useProject();
  const isOnline = useIsOnline();
  const { inviteMember } = useMemberActions();
  const { control, handleSubmit, reset, setError } = useForm<z.infer<typeof invitationSchema>>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { inviteEmail: '', role: 'viewer' },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const typedEmail = useWatch({ control, name: 'inviteEmail' }).trim();
  const invitation = useMutation({
    mutationFn: inviteMember,
    onSuccess(_result, values) {
      reset({ ...values, inviteEmail: '' });
      Keyboard.dismiss();
      showToast('success', t('members.invited', { email: values.inviteEmail }));
    },
    onError: (error) => setError('inviteEmail', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((values) => invitation.mutate(values));

  return (
    <FadeIn style={styles.form}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {t('members.inviteHeading', { title })}
      </AppText>
      <FormTextField
        control={control}
        name="inviteEmail"
        label={t('members.email')}
        placeholder={t('members.emailPlaceholder')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RolePicker selectedRole={role} onSelect={setRole} />
      <Button
        label={t('members.invite')}
        icon={Send}
        isLoading={invitation.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      <DiscardGuard
        isActive={typedEmail !== ''}
        title={t('members.discardTitle')}
        message={t('members.discardMessage', { email: typedEmail })}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, marginBottom: SPACING.sm },
});
