import { View } from 'react-native';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { selectDailyHabit } from '../../domain/dailyHabit';
import { useLayout } from '../../hooks/useLayout';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { getHomeSummary } from '../../storage/homeSummary';
import { DailyHabitCard } from './components/DailyHabitCard';
import { HomeHeader } from './components/HomeHeader';
import { HomeTile } from './components/HomeTile';
import { HOME_TILES } from './homeTiles';

export function HomeScreen({ navigation }) {
  const { content } = useApp();
  const { isWide, hasLargeText } = useLayout();
  const today = useToday();
  const summary = useQuery(getHomeSummary);
  const dailyHabit = selectDailyHabit(content.habits, today);
  const columnClassName = isWide ? 'flex-1' : '';

  return (
    <Screen header={<HomeHeader today={today} />} width={isWide ? 'wide' : 'text'}>
      <View className={isWide ? 'grow flex-row items-center gap-6 pb-12' : 'gap-3'}>
        <View className={columnClassName}>
          <DailyHabitCard
            habit={dailyHabit}
            onPress={() => navigation.navigate('CardDetail', { habitId: dailyHabit.id })}
          />
        </View>
        <View className={columnClassName}>
          <Grid columnCount={hasLargeText ? 1 : 2}>
            {HOME_TILES.map(tile => (
              <HomeTile
                key={tile.id}
                tile={tile}
                count={tile.getCount?.(summary) ?? null}
                onPress={() => navigation.navigate(tile.routeName)}
              />
            ))}
          </Grid>
        </View>
      </View>
    </Screen>
  );
}
