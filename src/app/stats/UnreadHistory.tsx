import { Banner } from '@/components/Banner';

interface UnreadHistoryProps {
  onRetry: () => void;
}

export function UnreadHistory({ onRetry }: UnreadHistoryProps) {
  return (
    <Banner
      tone="error"
      title="Some history couldn’t be read"
      message="Nothing was deleted."
      actions={[{ title: 'Try again', onPress: onRetry }]}
    />
  );
}
