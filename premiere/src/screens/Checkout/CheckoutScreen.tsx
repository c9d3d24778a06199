import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { formatDuration } from '../../../../core/duration.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import { QueryStatus } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAccountScope } from '../../scopes.ts';
import type { ScreenProps, TranscriptionOrder } from '../routes.ts';
import { PaymentBar } from './PaymentBar.tsx';
import { QuoteCard } from './QuoteCard.tsx';

export function CheckoutScreen({
  order,
  navigate,
}: ScreenProps & { order: TranscriptionOrder }): ReactNode {
  const { api, hasBilling } = useAccountScope();
  const checkoutQuery = useQuery({
    queryKey: ['checkout', order],
    async queryFn() {
      const [{ projects }, quote] = await Promise.all([
        api.post('/projects/lookup', { body: { projectIds: order.projectIds } }),
        api.post('/transcriptions/quote', { body: order }),
      ]);
      return { projects, quote };
    },
    gcTime: 0,
  });
  const { projects = [], quote } = checkoutQuery.data ?? {};
  const showProjects = (): void => navigate({ name: 'Projects' });

  return (
    <Screen
      title={t(hasBilling ? 'mediaImport.checkoutTitle' : 'mediaImport.reviewTitle')}
      onBack={showProjects}
      footer={
        quote && (
          <PaymentBar
            order={order}
            quote={quote}
            refreshQuote={() => checkoutQuery.refetch()}
            onPaid={showProjects}
          />
        )
      }
    >
      <QueryStatus query={checkoutQuery} />
      {projects.map(({ id, title, durationSec }) => (
        <div key={id} className="card">
          <div className="strong truncated">{title}</div>
          <div className="card-line muted">
            {formatDuration(durationSec)} · {getLanguageName(order.language)}
          </div>
        </div>
      ))}
      {quote && <QuoteCard quote={quote} projectCount={projects.length} />}
    </Screen>
  );
}
