import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Field, TextInput, type TextInputProps } from '../../components/inputs.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import type { PanelScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';
import { useSignIn, type SignInValues } from './useSignIn.ts';

interface SignInFieldProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  control: Control<SignInValues>;
  name: keyof SignInValues;
}

function SignInField({ control, name, ...inputProps }: SignInFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={inputProps.label} errorMessage={fieldState.error?.message}>
      <TextInput {...inputProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SignInScreen({ panelScope }: { panelScope: PanelScope }): ReactNode {
  const sessionState = useStore(panelScope.sessionStore);
  const { serverUrl, expiredEmail } = sessionState;
  const { control, unverifiedEmail, isPending, error, submitForm } = useSignIn(sessionState);
  const [isServerShown, setIsServerShown] = useState(
    !serverUrl || serverUrl !== panelScope.defaultServerUrl,
  );
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const fieldProps = { control, onEnter: submitForm };

  return (
    <div className="screen">
      <div className="content">
        <div className="sign-in column">
          <EmptyState title={t('common.appName')} message={t('auth.signInSubtitle')} />
          {expiredEmail && <Notice tone="warning" message={TEXTS.signIn.sessionEnded} />}
          {isServerShown && (
            <SignInField
              {...fieldProps}
              name="serverUrl"
              label={t('auth.serverUrl')}
              placeholder={t('auth.serverUrlPlaceholder')}
            />
          )}
          <SignInField {...fieldProps} name="email" label={t('auth.email')} />
          <SignInField
            {...fieldProps}
            name="password"
            label={t('auth.password')}
            type={isPasswordShown ? 'text' : 'password'}
          />
          <div className="sign-in-links row">
            <Button
              variant="link"
              label={t(isPasswordShown ? 'auth.hidePassword' : 'auth.showPassword')}
              onClick={() => setIsPasswordShown(!isPasswordShown)}
            />
            {!isServerShown && (
              <Button
                variant="link"
                label={t('auth.useOwnServer')}
                onClick={() => setIsServerShown(true)}
              />
            )}
          </div>
          {unverifiedEmail && (
            <>
              <Notice tone="info" message={t('auth.verifyMessage', { email: unverifiedEmail })} />
              <SignInField
                {...fieldProps}
                name="verificationCode"
                label={t('auth.code')}
                placeholder={t('auth.codePlaceholder')}
              />
            </>
          )}
          <ErrorNotice error={error} />
          <Button
            variant="primary"
            label={t('auth.signIn')}
            isDisabled={isPending}
            onClick={submitForm}
          />
          <div className="hint">{TEXTS.signIn.noPassword}</div>
          <div className="hint">{TEXTS.signIn.noAccount}</div>
        </div>
      </div>
    </div>
  );
}
