import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArticleBody } from '../../components/ArticleBody';
import { ArticleTitle } from '../../components/ArticleTitle';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { ContentImage } from '../../components/ContentImage';
import { HabitThumbnail } from '../../components/HabitThumbnail';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { RADII } from '../../constants/theme';
import { useApp } from '../../context/AppContext';
import { getIdeaImageKey } from '../../domain/ideas';
import { useLayout } from '../../hooks/useLayout';
import { useShareText } from '../../hooks/useShareText';
import { IdeaFacts } from './components/IdeaFacts';
import { SourceRow } from './components/SourceRow';
import { StepList } from './components/StepList';
import { formatIdeaText } from './formatIdeaText';

function Section({ title, children }) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

export function IdeaDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { ideas, habitsById, habitTitlesById } = useApp().content;
  const { isWide } = useLayout();
  const shareText = useShareText();
  const idea = ideas.find(({ id }) => id === route.params.ideaId);

  const handleShare = () => shareText(formatIdeaText(idea, habitTitlesById));

  return (
    <Screen
      title={t('ideas.detail.title')}
      width={isWide ? 'wide' : 'text'}
      actions={[{ label: t('ideas.detail.share'), icon: faShareNodes, onPress: handleShare }]}
    >
      <View className={isWide ? 'flex-row gap-8' : 'gap-6'}>
        <View className={isWide ? 'flex-1 gap-3' : 'gap-3'}>
          <ContentImage
            imageKey={getIdeaImageKey(idea, habitsById)}
            style={{ borderRadius: RADII.large }}
          />
          <ArticleTitle overline={idea.setting} title={idea.title} />
          <IdeaFacts idea={idea} />
          <ArticleBody body={idea.body} />
        </View>
        <View className={isWide ? 'flex-1 gap-6' : 'gap-6'}>
          {idea.materials.length > 0 && (
            <Section title={t('ideas.detail.materials')}>
              <Card variant="tinted" className="p-4">
                <BulletList items={idea.materials} />
              </Card>
            </Section>
          )}
          <Section title={t('ideas.detail.steps')}>
            <StepList steps={idea.steps} />
          </Section>
          <Section title={t('ideas.detail.habits')}>
            <ListGroup>
              {idea.habitIds.map(habitId => (
                <ListRow
                  key={habitId}
                  label={habitsById[habitId].title}
                  description={habitsById[habitId].questions[0]}
                  leading={<HabitThumbnail habit={habitsById[habitId]} size={44} />}
                  onPress={() => navigation.navigate('CardDetail', { habitId })}
                />
              ))}
            </ListGroup>
          </Section>
          <Section title={t('ideas.source.title')}>
            <Card>
              <SourceRow source={idea.source} />
            </Card>
          </Section>
        </View>
      </View>
    </Screen>
  );
}
