import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog.tsx';
import { Button } from '../../components/Button.tsx';
import { PayButton } from '../../components/checkout/PayButton.tsx';
import { QuoteSummary } from '../../components/checkout/QuoteSummary.tsx';
import { SpokenLanguageGrid } from '../../components/import/SpokenLanguageGrid.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { StepBar } from '../../components/StepBar.tsx';
import { useProjectBatch } from '../../hooks/useProjectBatch.ts';
import { useHasBilling } from '../../hooks/useUser.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { OrderItems } from './OrderItems.tsx';
import { useTranscriptionCheckout } from './useTranscriptionCheckout.ts';

export function CheckoutScreen({ route, navigation }: MainScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const { projectIds, language } = route.params;
  const hasBilling = useHasBilling();
  const projectsQuery = useProjectBatch(projectIds);
  const checkout = useTranscriptionCheckout(route.params, () =>
    navigation.popTo('Tabs', { screen: 'Projects' }),
  );
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const closeLanguageDialog = (): void => setIsChoosingLanguage(false);

  return (
    <ScrollScreen
      title={t(hasBilling ? 'mediaImport.checkoutTitle' : 'mediaImport.reviewTitle')}
      footer={<PayButton checkout={checkout} freeLabel={t('mediaImport.startTranscription')} />}
    >
      <StepBar stepNumber={2} stepCount={2} />
      <QueryResult query={projectsQuery}>
        {(projects) => (
          <>
            <OrderItems projects={projects} language={language} />
            <QueryResult query={checkout.quoteQuery}>
              {(quote) => (
                <QuoteSummary
                  quote={quote}
                  lengthLabel={t('mediaImport.length', { count: projects.length })}
                />
              )}
            </QueryResult>
            {hasBilling && <Notice tone="accent" message={t('mediaImport.refundPromise')} />}
            <Button
              variant="text"
              icon={Languages}
              label={t('mediaImport.changeLanguage')}
              onPress={() => setIsChoosingLanguage(true)}
            />
            {isChoosingLanguage && (
              <AppDialog
                title={t('mediaImport.spokenLanguage')}
                actions={[{ label: t('common.cancel'), onPress: closeLanguageDialog }]}
                onDismiss={closeLanguageDialog}
              >
                <SpokenLanguageGrid
                  selectedCode={language ?? projects[0].language}
                  onSelect={(code) => {
                    navigation.setParams({ language: code });
                    closeLanguageDialog();
                  }}
                />
              </AppDialog>
            )}
          </>
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
