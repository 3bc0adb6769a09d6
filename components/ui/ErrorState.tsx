import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState icon="cloud-offline" tone="neutral" title={title} message={message}>
      <Button
        label="Try again"
        icon="refresh"
        variant="tinted"
        isLoading={isRetrying}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
