import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PageDots } from '../../components/PageDots';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { FlipCard } from './components/FlipCard';

const CARD_BOUNDS = { maxWidth: 460, maxHeight: 620, margin: 26 };

export function CardDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { habits, habitsById } = useApp().content;
  const habit = habitsById[route.params.habitId];
  const selectedIndex = habits.indexOf(habit);

  function selectIndex(index) {
    const { id, title, order } = habits[index];
    navigation.setParams({ habitId: id });
    AccessibilityInfo.announceForAccessibility(
      t('cards.announcement.card', { title, order, total: habits.length }),
    );
  }

  return (
    <Screen
      title={t('cards.position', { order: habit.order, total: habits.length })}
      layout="fixed"
      width="full"
    >
      <Pager
        pageCount={habits.length}
        selectedIndex={selectedIndex}
        pageBounds={CARD_BOUNDS}
        onSelectIndex={selectIndex}
        renderPage={(index, size) => (
          <FlipCard habit={habits[index]} size={size} isSelected={index === selectedIndex} />
        )}
      />
      <View className="flex-row items-center justify-center gap-3">
        <IconButton
          label={t('cards.previous')}
          icon={faChevronLeft}
          size={16}
          disabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <PageDots pageCount={habits.length} selectedIndex={selectedIndex} />
        <IconButton
          label={t('cards.next')}
          icon={faChevronRight}
          size={16}
          disabled={selectedIndex === habits.length - 1}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </View>
    </Screen>
  );
}
