import type { ReactNode } from 'react';
import { Text } from './Text';

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="detail" color="muted" className="px-1">
      {children}
    </Text>
  );
}
