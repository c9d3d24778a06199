import type { ReactNode } from 'react';

export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <div className="empty-state">
      <img className="mascot" src="mascot.png" alt="" />
      <div className="heading">{title}</div>
      <div className="empty-message muted">{message}</div>
      {children}
    </div>
  );
}
