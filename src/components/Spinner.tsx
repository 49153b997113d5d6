import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

export const Spinner = (props: ActivityIndicatorProps) => (
  <ActivityIndicator aria-label="Working" {...props} />
);
