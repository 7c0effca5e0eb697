import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { MapCanvasScreen } from './MapCanvasScreen';
import { MapExportScreen } from './MapExportScreen';
import { MapPickerScreen } from './MapPickerScreen';
import { MapsScreen } from './MapsScreen';

export const connectRoutes = [
  { name: 'Maps', getComponent: () => MapsScreen },
  { name: 'MapPicker', getComponent: () => MapPickerScreen },
  { name: 'MapCanvas', getComponent: () => MapCanvasScreen, options: NO_BACK_SWIPE },
  { name: 'MapExport', getComponent: () => MapExportScreen },
];
