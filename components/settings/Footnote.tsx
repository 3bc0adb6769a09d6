import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="detail" color="muted" className="px-1">
      {children}
    </Text>
  );
}
