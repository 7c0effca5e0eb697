import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { NothingToRestore } from './components/NothingToRestore';
import { RefusedFile } from './components/RefusedFile';
import { RestoreFooter } from './components/RestoreFooter';
import { RestoreIntro } from './components/RestoreIntro';
import { RestorePreview } from './components/RestorePreview';
import { RestoreResult } from './components/RestoreResult';
import { useRestoreFlow } from './useRestoreFlow';

const STEP_BODIES = {
  start: RestoreIntro,
  refused: RefusedFile,
  preview: RestorePreview,
  upToDate: NothingToRestore,
  restored: RestoreResult,
};

export function RestoreBackupScreen() {
  const { t } = useTranslation();
  const { state, busyTask, chooseFile, confirmRestore } = useRestoreFlow();
  const scrollViewRef = useRef(null);
  const Body = STEP_BODIES[state.step];

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [state]);

  return (
    <Screen
      title={t('backup.restore.title')}
      scrollViewRef={scrollViewRef}
      footer={
        <RestoreFooter
          step={state.step}
          busyTask={busyTask}
          writeError={state.writeError}
          onChooseFile={chooseFile}
          onConfirm={confirmRestore}
        />
      }
    >
      <Body {...state} isBusy={busyTask !== null} onChooseFile={chooseFile} />
    </Screen>
  );
}
