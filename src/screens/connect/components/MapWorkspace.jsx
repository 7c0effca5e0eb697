import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faUpDownLeftRight } from '@fortawesome/free-solid-svg-icons/faUpDownLeftRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';
import { CANVAS_SIZE } from '../../../domain/mapGeometry';
import { useLayout } from '../../../hooks/useLayout';
import { useCanvasController } from '../useCanvasController';
import { LinkList } from './LinkList';
import { LinkSheet } from './LinkSheet';
import { MapCanvas } from './MapCanvas';
import { WrappingTextField } from './WrappingTextField';

const MODE_ICONS = { link: faLink, move: faUpDownLeftRight, list: faListUl };
// The height of everything above and below the canvas.
const RESERVED_HEIGHTS = { stacked: 306, wide: 166 };
// Below this scale the card titles are hard to read, so a short screen scrolls instead.
const MIN_SCALE = 0.85;
// On a narrow screen the canvas takes half of each gutter.
const NARROW_EXTRA_WIDTH = 16;

function getCanvasScale({ contentWidth, safeHeight, isNarrow, isWide }) {
  const width = contentWidth + (isNarrow ? NARROW_EXTRA_WIDTH : 0);
  const height = safeHeight - RESERVED_HEIGHTS[isWide ? 'wide' : 'stacked'];
  return Math.min(width / CANVAS_SIZE.width, Math.max(height / CANVAS_SIZE.height, MIN_SCALE));
}

/** The title, mode switch, canvas and link list. A wide window shows the list beside the canvas. */
export function MapWorkspace({ editor, widthName }) {
  const { t } = useTranslation();
  const windowLayout = useLayout(widthName);
  const { isNarrow, isWide } = windowLayout;
  const modes = isWide ? ['link', 'move'] : ['link', 'move', 'list'];
  const [requestedMode, setRequestedMode] = useState('link');
  const mode = modes.includes(requestedMode) ? requestedMode : 'link';
  const controller = useCanvasController(editor, mode);
  const { selection } = controller;
  const { value: map, layout } = editor;
  const selectedLink = map.links.find(link => link.id === selection.linkId);

  function handleChangeMode(newMode) {
    controller.clearSelection();
    setRequestedMode(newMode);
  }

  const controls = (
    <>
      <WrappingTextField
        isCompact
        variant="title"
        label={t('connect.canvas.titleLabel')}
        placeholder={t('connect.canvas.titlePlaceholder')}
        limit={FIELD_LIMITS.mapTitle}
        value={map.title}
        onChangeText={title => editor.updateValue({ title })}
      />
      <SegmentedControl
        label={t('connect.canvas.modeLabel')}
        options={modes.map(value => ({
          value,
          label: t(`connect.canvas.modes.${value}`),
          icon: MODE_ICONS[value],
        }))}
        value={mode}
        onChange={handleChangeMode}
      />
    </>
  );

  const canvas = mode !== 'list' && (
    <Card variant="large" className={`items-center ${isNarrow ? '-mx-2' : ''}`}>
      <MapCanvas
        positions={map.positions}
        layout={layout}
        mode={mode}
        scale={getCanvasScale(windowLayout)}
        controller={controller}
      />
    </Card>
  );

  const hint = mode !== 'list' && (
    <AppText variant="caption" color="foreground-muted" className="text-center">
      {t(`connect.canvas.${selection.habitId ? 'selectionHints' : 'hints'}.${mode}`)}
    </AppText>
  );

  const linkList = (
    <LinkList
      links={map.links}
      layout={layout}
      onSelectLink={controller.selectLink}
      onStartLinking={isWide ? undefined : () => handleChangeMode('link')}
    />
  );

  return (
    <>
      {isWide ? (
        <View className="flex-row items-start gap-6">
          {canvas}
          <View className="flex-1 gap-3">
            {controls}
            {hint}
            {linkList}
          </View>
        </View>
      ) : (
        <>
          {controls}
          {canvas}
          {hint}
          {mode === 'list' && linkList}
        </>
      )}
      {selectedLink && (
        <LinkSheet link={selectedLink} editor={editor} onClose={controller.clearSelection} />
      )}
    </>
  );
}
