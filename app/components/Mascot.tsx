import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function Mascot({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('../assets/images/mascot.png')}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}
