import { AppText } from '../ui/AppText';

export function ErrorStatus({ message }: { message: string }) {
  return (
    <AppText variant="bodyStrong" color="danger" isCentered>
      {message}
    </AppText>
  );
}
