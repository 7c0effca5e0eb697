import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLayout } from '../../hooks/useLayout';
import { deleteMap } from '../../storage/maps';
import { MapWorkspace } from './components/MapWorkspace';
import { useMapEditor } from './useMapEditor';

export function MapCanvasScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { database } = useApp();
  const { showDialog, showToast } = useOverlay();
  const confirmDelete = useConfirmedDelete();
  const widthName = useLayout().isWide ? 'wide' : 'text';
  const editor = useMapEditor(route.params);
  const { value: map, validationMessage } = editor;

  async function confirmSaveWithoutLinks() {
    const actionId = await showDialog({
      title: t('connect.canvas.noLinksTitle'),
      message: t('connect.canvas.noLinksMessage'),
      actions: [{ id: 'save', label: t('connect.canvas.saveAnyway') }],
      cancelLabel: t('common.unsaved.keepEditing'),
    });
    return actionId === 'save';
  }

  async function handleSave() {
    Keyboard.dismiss();
    const isConfirmed = map.links.length > 0 || (await confirmSaveWithoutLinks());
    if (isConfirmed && (!editor.isDirty || editor.saveValue())) {
      showToast(t('connect.canvas.saved'));
    }
  }

  function handleUndo() {
    editor.undoLatestEdit();
    AccessibilityInfo.announceForAccessibility(t('connect.canvas.undone'));
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('connect.canvas.deleteTitle'),
      message: t('connect.canvas.deleteMessage'),
      successMessage: t('connect.canvas.deleted'),
      performDelete: () => deleteMap(database, map.id),
    });
    if (isDeleted) {
      editor.closeEditor();
    }
  }

  const footer = (
    <>
      {validationMessage && (
        <AppText
          variant="caption"
          weight="medium"
          color="foreground-secondary"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {validationMessage}
        </AppText>
      )}
      <SaveFooter editor={editor} onSave={handleSave}>
        <Button
          label={t('common.share')}
          icon={faShareNodes}
          variant="secondary"
          disabled={validationMessage !== null}
          onPress={() => navigation.navigate('MapExport', { map })}
        />
      </SaveFooter>
    </>
  );

  return (
    <Screen
      title={t('connect.canvas.title')}
      width={widthName}
      actions={[
        {
          label: t('connect.canvas.undo'),
          icon: faRotateLeft,
          disabled: !editor.canUndo,
          onPress: handleUndo,
        },
        { label: t('connect.canvas.delete'), icon: faTrashCan, onPress: handleDelete },
      ]}
      footer={footer}
    >
      {!editor.isBlank && <MapWorkspace editor={editor} widthName={widthName} />}
    </Screen>
  );
}
