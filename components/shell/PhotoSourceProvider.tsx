import { useMemo, type ReactNode } from 'react';
import { PhotoSourceContext, type GetPhotoSource } from '@/components/ui/PhotoSourceContext';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';

export function PhotoSourceProvider({ children }: { children: ReactNode }) {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  const getPhotoSource = useMemo<GetPhotoSource | null>(() => {
    if (token === null) return null;
    const headers = { Authorization: `Bearer ${token}` };
    return (photoId) => ({ uri: `${apiUrl}/photos/${photoId}`, headers });
  }, [apiUrl, token]);

  return <PhotoSourceContext value={getPhotoSource}>{children}</PhotoSourceContext>;
}
