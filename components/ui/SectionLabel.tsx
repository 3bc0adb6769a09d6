import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="muted"
      className="px-1 pt-3 uppercase tracking-[0.6px]"
    >
      {children}
    </Text>
  );
}
