import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Overline } from './Overline';

/** `children` follow the text. */
export function ChallengeCard({ overline, text, children }) {
  const { isNarrow } = useLayout();
  return (
    <Card variant="large" className="gap-1 px-[18px] py-4">
      <Overline>{overline}</Overline>
      <AppText variant={isNarrow ? 'secondary' : 'lead'} weight="semibold">
        {text}
      </AppText>
      {children}
    </Card>
  );
}
