import { AppText } from '../../../components/AppText';

export function FileName({ name }) {
  return (
    <AppText variant="caption" color="foreground-muted" className="text-center">
      {name}
    </AppText>
  );
}
