import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyScreen } from '../../components/EmptyScreen';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { listMaps, listUnsavedMaps } from '../../storage/maps';
import { MapRow } from './components/MapRow';

export function MapsScreen({ navigation }) {
  const { t } = useTranslation();
  const unsavedMaps = useQuery(listUnsavedMaps);
  const { rows: storedMaps, loadMore } = usePagedQuery(listMaps);
  const maps = [...unsavedMaps, ...storedMaps];

  const newMapButton = (
    <Button
      label={t('connect.newMap')}
      icon={faPlus}
      onPress={() => navigation.navigate('MapPicker')}
    />
  );

  if (maps.length === 0) {
    return (
      <EmptyScreen
        screenTitle={t('connect.title')}
        habitIds={['change-over-time', 'feedback-loops', 'consequences']}
        title={t('connect.list.emptyTitle')}
        message={t('connect.list.emptyMessage')}
      >
        {newMapButton}
      </EmptyScreen>
    );
  }

  return (
    <Screen title={t('connect.title')} layout="fixed" footer={newMapButton}>
      <RecordList
        data={maps}
        scrollResetKey={maps[0].id}
        onEndReached={loadMore}
        renderItem={({ item: map }) => (
          <MapRow map={map} onPress={() => navigation.navigate('MapCanvas', { mapId: map.id })} />
        )}
      />
    </Screen>
  );
}
