import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Overline } from '../../../components/Overline';
import { useLayout } from '../../../hooks/useLayout';

export function ChallengeCard({ overline, text }) {
  const { isNarrow } = useLayout();
  return (
    <Card variant="large" className="gap-1 px-[18px] py-4">
      <Overline>{overline}</Overline>
      <AppText variant={isNarrow ? 'secondary' : 'lead'} weight="semibold">
        {text}
      </AppText>
    </Card>
  );
}
