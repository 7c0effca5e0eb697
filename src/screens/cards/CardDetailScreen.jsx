import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { PageDots } from '../../components/PageDots';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { FlipCard } from './components/FlipCard';

const CARD_BOUNDS = { maxWidth: 460, maxHeight: 580, margin: 26 };

export function CardDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { habits, habitsById } = useApp().content;
  const habit = habitsById[route.params.habitId];
  const selectedIndex = habits.indexOf(habit);

  const openForHabit = routeName => navigation.navigate(routeName, { habitId: habit.id });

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
      actions={[
        { label: t('cards.ideas'), icon: faLightbulb, onPress: () => openForHabit('Ideas') },
      ]}
      footer={
        <ButtonRow>
          <Button
            label={t('cards.practise')}
            icon={faArrowsSpin}
            variant="secondary"
            onPress={() => openForHabit('Practice')}
          />
          <Button
            label={t('cards.addNote')}
            icon={faPenToSquare}
            onPress={() => openForHabit('NoteEditor')}
          />
        </ButtonRow>
      }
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
