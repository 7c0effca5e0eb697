import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SaveErrorBanner } from '../../../components/SaveErrorBanner';
import { useTheme } from '../../../context/ThemeContext';

function BusyIndicator({ label }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="min-h-[52px] flex-row items-center justify-center gap-3 rounded-sheet bg-primary-container px-3 py-2"
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="title" weight="semibold" color="primary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function RestoreFooter({ step, busyTask, writeError, onChooseFile, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (busyTask) {
    return <BusyIndicator label={t(`backup.restore.busy.${busyTask}`)} />;
  }

  const chooseButton = { icon: faFolderOpen, onPress: onChooseFile };
  const doneButton = { label: t('common.done'), onPress: () => navigation.popTo('Settings') };
  const buttonsByStep = {
    start: { ...chooseButton, label: t('backup.restore.chooseFile') },
    refused: { ...chooseButton, label: t('backup.restore.chooseAnotherFile') },
    preview: { label: t('backup.restore.confirm'), icon: faFileImport, onPress: onConfirm },
    upToDate: doneButton,
    restored: doneButton,
  };

  return (
    <>
      <SaveErrorBanner titleKey="backup.restore.failed" error={writeError} />
      <Button {...buttonsByStep[step]} />
    </>
  );
}
