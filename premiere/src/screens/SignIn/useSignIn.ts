import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { currentPasswordSchema } from '../../../../app/config/accountSchemas.ts';
import { emailSchema } from '../../../../app/config/formSchemas.ts';
import { serverUrlSchema } from '../../../../app/screens/Server/serverUrlSchema.ts';
import { createApiClient } from '../../../../app/services/api/apiClient.ts';
import { hasErrorCode } from '../../../../app/services/api/ApiError.ts';
import { verifyServer } from '../../../../app/services/auth/serverVerification.ts';
import type { SessionState } from '../../../../app/stores/sessionStore.ts';
import { HTTP_ADAPTER } from '../../scopes.ts';

/** Names this session in the phone app's list of signed-in devices. */
const DEVICE_NAME = 'Premiere Pro';

const signInSchema = z.object({
  serverUrl: serverUrlSchema,
  email: emailSchema,
  password: currentPasswordSchema,
  verificationCode: z.string().trim(),
});
export type SignInValues = z.infer<typeof signInSchema>;

interface SignIn {
  control: Control<SignInValues>;
  /** Set once an on-premise server has mailed a code to this address. */
  unverifiedEmail: string | null;
  isPending: boolean;
  error: Error | null;
  submitForm(): void;
}

async function signIn(sessionState: SessionState, values: SignInValues): Promise<void> {
  const { serverUrl, email, password, verificationCode } = values;
  const api = createApiClient({ serverUrl, adapter: HTTP_ADAPTER });
  if (serverUrl !== sessionState.serverUrl) {
    // The password must not go to a mistyped address.
    await verifyServer(api);
    await sessionState.selectServer(serverUrl);
  }
  const result = await api.post('/auth/login', {
    body: {
      email,
      password,
      deviceName: DEVICE_NAME,
      verificationCode: verificationCode || undefined,
    },
  });
  await sessionState.startSession({ ...result, serverUrl });
}

export function useSignIn(sessionState: SessionState): SignIn {
  const [unverifiedEmail, setUnverifiedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {
      serverUrl: sessionState.serverUrl ?? '',
      email: sessionState.expiredEmail ?? '',
      password: '',
      verificationCode: '',
    },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: SignInValues) => signIn(sessionState, values),
    onError(signInError, { email }) {
      if (hasErrorCode(signInError, 'email_not_verified')) setUnverifiedEmail(email);
    },
  });

  return {
    control,
    unverifiedEmail,
    isPending,
    error: hasErrorCode(error, 'email_not_verified') ? null : error,
    submitForm() {
      if (!isPending) void handleSubmit((values) => mutate(values))();
    },
  };
}
