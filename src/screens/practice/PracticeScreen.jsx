import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { ChipGroup } from '../../components/ChipGroup';
import { useApp } from '../../context/AppContext';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { formatNumber } from '../../localization/formatNumber';
import { countPracticeByKind, listPracticeRecords, PRACTICE_KINDS } from '../../storage/practice';
import { HabitGuide } from './components/HabitGuide';
import { PracticeRecordRow } from './components/PracticeRecordRow';

const RECORD_ROUTES = {
  notes: { name: 'NoteEditor', idParameter: 'noteId' },
  answers: { name: 'Answer', idParameter: 'roundId' },
  maps: { name: 'MapCanvas', idParameter: 'mapId' },
};

export function PracticeScreen({ navigation, route }) {
  const { habitId } = route.params;
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[habitId];
  const [kind, setKind] = useState(PRACTICE_KINDS[0]);
  const countsByKind = useQuery(countPracticeByKind, habitId);
  const { rows: records, loadMore } = usePagedQuery(listPracticeRecords, { kind, habitId });

  function openRecord(recordId) {
    const { name, idParameter } = RECORD_ROUTES[kind];
    navigation.navigate(name, { [idParameter]: recordId });
  }

  const kindOptions = PRACTICE_KINDS.map(value => ({
    value,
    label: t(`practice.kinds.${value}.label`, {
      formattedCount: formatNumber(countsByKind[value]),
    }),
  }));

  const listHeader = (
    <View className="gap-3 pb-3">
      <HabitGuide
        habit={habit}
        onStartExercise={() => navigation.navigate('NoteEditor', { habitId, isExercise: true })}
      />
      <SectionHeading title={t('practice.recordsHeading')} className="pt-2" />
      <View className="-mx-4">
        <ChipGroup
          label={t('practice.recordsHeading')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={t('practice.title')}
      layout="fixed"
      footer={
        <Button
          label={t('practice.tryChallenge')}
          icon={faPuzzlePiece}
          onPress={() => navigation.navigate('GameSetup', { habitId })}
        />
      }
    >
      <RecordList
        data={records}
        onEndReached={loadMore}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View className="rounded-card border border-dashed border-outline-strong px-6 py-5">
            <AppText variant="secondary" color="foreground-secondary" className="text-center">
              {t(`practice.kinds.${kind}.empty`)}
            </AppText>
          </View>
        }
        renderItem={({ item: record }) => (
          <PracticeRecordRow record={record} onPress={() => openRecord(record.id)} />
        )}
      />
    </Screen>
  );
}
