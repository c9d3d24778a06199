import type { ReactNode } from 'react';

interface PressableProps {
  className: string;
  accessibleName?: string;
  isDisabled?: boolean;
  onClick(): void;
  children: ReactNode;
}

/** UXP draws a `button` element as a native widget that ignores most styles, so this is a `div`. */
export function Pressable({
  className,
  accessibleName,
  isDisabled = false,
  onClick,
  children,
}: PressableProps): ReactNode {
  function handleClick(): void {
    if (!isDisabled) onClick();
  }

  return (
    <div
      role="button"
      className={`${className} ${isDisabled ? 'disabled' : 'enabled'}`}
      aria-label={accessibleName}
      aria-disabled={isDisabled}
      tabIndex={isDisabled ? -1 : 0}
      onClick={handleClick}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        handleClick();
      }}
    >
      {children}
    </div>
  );
}
