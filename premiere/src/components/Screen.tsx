import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ArrowButton } from './Button.tsx';

interface ScreenProps {
  title: string;
  /** Without it, the header shows the mascot instead of a back button. */
  onBack?(): void;
  headerEnd?: ReactNode;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  contentKey?: string;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerEnd,
  toolbar,
  footer,
  contentKey,
  children,
}: ScreenProps): ReactNode {
  return (
    <div className="screen">
      <div className="header row">
        {onBack ? (
          <ArrowButton direction="previous" label={t('common.back')} onClick={onBack} />
        ) : (
          <img className="logo" src="mascot.png" alt={t('common.appName')} />
        )}
        <div role="heading" aria-level={1} className="header-title heading grow truncated">
          {title}
        </div>
        {headerEnd}
      </div>
      {toolbar && <div className="toolbar column">{toolbar}</div>}
      <div key={contentKey} className="content">
        <div className="column">{children}</div>
      </div>
      {footer && (
        <div className="footer">
          <div className="column">{footer}</div>
        </div>
      )}
    </div>
  );
}
