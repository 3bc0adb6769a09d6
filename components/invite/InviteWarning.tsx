import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';

const CONSEQUENCE = 'Anyone with this code can join and see everyone’s pins and past check-ins.';

export function InviteWarning() {
  const isCompact = useIsCompact();
  return (
    <Text variant={isCompact ? 'detail' : 'body'} color="muted" className="text-center">
      {isCompact ? CONSEQUENCE : `${CONSEQUENCE} Send it to people you trust.`}
    </Text>
  );
}
