import type { ReactNode } from 'react';
import { Pressable } from './Pressable.tsx';

interface ButtonProps {
  label: string;
  isDisabled?: boolean;
  onClick(): void;
}

export function Button({
  label,
  variant = 'secondary',
  ...props
}: ButtonProps & { variant?: 'primary' | 'secondary' | 'link' }): ReactNode {
  return (
    <Pressable className={`button ${variant}`} {...props}>
      {label}
    </Pressable>
  );
}

export function ArrowButton({
  label,
  direction,
  ...props
}: ButtonProps & { direction: 'previous' | 'next' }): ReactNode {
  return (
    <Pressable className="button arrow" accessibleName={label} {...props}>
      {direction === 'previous' ? '‹' : '›'}
    </Pressable>
  );
}
