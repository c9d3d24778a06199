import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { QUERY_KEYS } from '../../../../app/config/queryClient.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import { Dropdown, Field } from '../../components/inputs.tsx';
import { Notice, QueryStatus } from '../../components/Notice.tsx';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';

interface LanguageFieldProps {
  /** Empty until the user has chosen. */
  language: string;
  errorMessage: string | undefined;
  onChange(language: string): void;
}

/** Offers the languages that the server can transcribe. */
export function LanguageField({ language, errorMessage, onChange }: LanguageFieldProps): ReactNode {
  const { api } = useAccountScope();
  const serverQuery = useQuery({
    queryKey: QUERY_KEYS.serverInfo,
    queryFn: () => api.get('/server'),
  });
  if (!serverQuery.data) return <QueryStatus query={serverQuery} />;

  const options = serverQuery.data.transcriptionLanguages
    .map((code) => ({ value: code, label: getLanguageName(code) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  if (options.length === 0)
    return <Notice tone="warning" message={t('mediaImport.transcriptionUnavailable')} />;

  const label = t('mediaImport.spokenLanguage');
  return (
    <Field label={label} errorMessage={errorMessage}>
      <Dropdown
        label={label}
        value={language}
        options={[{ value: '', label: TEXTS.selection.chooseLanguage }, ...options]}
        onChange={onChange}
      />
    </Field>
  );
}
