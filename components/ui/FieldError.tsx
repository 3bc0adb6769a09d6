import { IconNote } from './IconNote';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconNote accessible role="alert" icon="alert-circle" color="danger" className="px-1">
      {message}
    </IconNote>
  );
}
