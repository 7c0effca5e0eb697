import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PageDots } from '../../components/PageDots';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { SELF_ASSESSMENT_TOPIC_ID } from '../../domain/sortTopicIds';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { OnboardingPage } from './components/OnboardingPage';

const PAGE_IDS = ['habits', 'practice', 'growth'];
const FULL_SCREEN_BOUNDS = { maxWidth: Infinity, maxHeight: Infinity, margin: 0 };
const HOME_ROUTE = { name: 'Home' };
const ASSESSMENT_ROUTE = { name: 'SortBoard', params: { topicId: SELF_ASSESSMENT_TOPIC_ID } };

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useApp();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pages = PAGE_IDS.map(id => ({
    imageKey: `onboarding-${id}`,
    title: t(`onboarding.pages.${id}.title`),
    message: t(`onboarding.pages.${id}.message`),
  }));
  const isLastPage = selectedIndex === pages.length - 1;

  function selectIndex(index) {
    setSelectedIndex(index);
    AccessibilityInfo.announceForAccessibility(
      t('onboarding.announcement', {
        title: pages[index].title,
        pageNumber: index + 1,
        pageCount: pages.length,
      }),
    );
  }

  function finishOnboarding(routes) {
    settings.set('hasSeenOnboarding', true);
    navigation.reset({ index: routes.length - 1, routes });
  }

  const handleNext = () => selectIndex(selectedIndex + 1);
  const handleSkip = () => finishOnboarding([HOME_ROUTE]);
  const handleStartAssessment = () => finishOnboarding([HOME_ROUTE, ASSESSMENT_ROUTE]);

  useAndroidBack(() => selectIndex(selectedIndex - 1), selectedIndex > 0);

  const header = (
    <AppText
      role="heading"
      variant="heading"
      color="primary"
      maxFontSizeMultiplier={1.3}
      className="pt-3 text-center"
    >
      {t('common.appName')}
    </AppText>
  );

  const footer = (
    <View className="w-full max-w-md gap-1 self-center">
      <View className="items-center pb-3">
        <PageDots pageCount={pages.length} selectedIndex={selectedIndex} />
      </View>
      <Button
        label={t(isLastPage ? 'onboarding.startAssessment' : 'common.next')}
        onPress={isLastPage ? handleStartAssessment : handleNext}
      />
      <Button
        label={t(isLastPage ? 'onboarding.notNow' : 'onboarding.skip')}
        variant="plain"
        onPress={handleSkip}
      />
    </View>
  );

  return (
    <Screen header={header} layout="fixed" width="full" footer={footer}>
      <Pager
        pageCount={pages.length}
        selectedIndex={selectedIndex}
        pageBounds={FULL_SCREEN_BOUNDS}
        onSelectIndex={selectIndex}
        renderPage={(index, size) => <OnboardingPage {...pages[index]} size={size} />}
      />
    </Screen>
  );
}
