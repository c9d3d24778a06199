import { t } from 'i18next';
import BookA from 'lucide-react-native/icons/book-a';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { PayButton } from '../../components/checkout/PayButton.tsx';
import { QuoteSummary } from '../../components/checkout/QuoteSummary.tsx';
import { Notice } from '../../components/Notice.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import type { Checkout } from '../../hooks/useCheckout.ts';
import { useRows } from '../../hooks/useOpenProject.ts';
import { useHasBilling } from '../../hooks/useUser.ts';
import { formatCents } from '../../locales/formatting.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import type { Quote } from '../../services/api/schema.ts';
import { TargetLanguages } from './TargetLanguages.tsx';
import { TranslationCard } from './TranslationCard.tsx';
import { useTranslationCheckout } from './useTranslationCheckout.ts';

/** Names what the order spends, because the quote can be scrolled out of view. */
function getStartLabel(languageCount: number, quote: Quote | undefined): string {
  if (languageCount === 0) return t('translation.chooseLanguage');
  if (quote?.totalCents)
    return t('translation.startWithBalance', { price: formatCents(quote.totalCents) });
  if (quote?.freeMinutesUsed)
    return t('translation.startWithCredit', { minutes: quote.freeMinutesUsed });
  return t('translation.start');
}

function TranslationQuote({
  checkout,
  languageCount,
}: {
  checkout: Checkout;
  languageCount: number;
}): ReactNode {
  const { quoteQuery } = checkout;
  // Placeholder data is the quote of the previous selection, with another number of languages.
  const getLengthLabel = ({ minutes }: Quote): string =>
    quoteQuery.isPlaceholderData
      ? t('translation.updatingQuote')
      : t('translation.length', { count: languageCount, minutes: minutes / languageCount });
  return (
    <QueryResult query={quoteQuery}>
      {(quote) => <QuoteSummary quote={quote} lengthLabel={getLengthLabel(quote)} />}
    </QueryResult>
  );
}

function TranslateContent({ navigation, route }: MainScreenProps<'Translate'>): ReactNode {
  const { projectId } = route.params;
  const hasBilling = useHasBilling();
  const translations = useRows('translations');
  const [languages, setLanguages] = useState(() =>
    translations.filter(({ status }) => status === 'failed').map(({ language }) => language),
  );
  const openTab = (language: string): void => navigation.popTo('Project', { projectId, language });
  const checkout = useTranslationCheckout(languages, () => openTab(languages[0]));

  const toggleLanguage = (code: string): void => {
    if (checkout.isPaying) return;
    setLanguages(
      languages.includes(code) ? languages.filter((other) => other !== code) : [...languages, code],
    );
  };

  return (
    <ScrollScreen
      title={t('translation.title')}
      headerActions={
        <Button
          variant="text"
          icon={BookA}
          label={t('translation.glossary.title')}
          onPress={() => navigation.navigate('Glossary', { projectId })}
        />
      }
      footer={
        <PayButton
          checkout={checkout}
          freeLabel={getStartLabel(languages.length, checkout.quoteQuery.data)}
        />
      }
    >
      {translations.length > 0 && <SectionTitle>{t('translation.existingHeading')}</SectionTitle>}
      {translations.map((translation) => (
        <TranslationCard
          key={translation.id}
          translation={translation}
          onPress={() => openTab(translation.language)}
        />
      ))}
      <TargetLanguages selectedCodes={languages} onToggle={toggleLanguage} />
      {languages.length > 0 && (
        <TranslationQuote checkout={checkout} languageCount={languages.length} />
      )}
      {hasBilling && <Notice tone="accent" message={t('translation.tip')} />}
    </ScrollScreen>
  );
}

export function TranslateScreen(props: MainScreenProps<'Translate'>): ReactNode {
  return (
    <OpenProjectGate projectId={props.route.params.projectId}>
      <TranslateContent {...props} />
    </OpenProjectGate>
  );
}
