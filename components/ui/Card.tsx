import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps) {
  return (
    <View
      className={`rounded-card border border-border bg-surface p-4 ${className}`}
      {...viewProps}
    />
  );
}
