import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { faBagShopping } from '@fortawesome/free-solid-svg-icons/faBagShopping';
import { faCircleNodes } from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLifeRing } from '@fortawesome/free-solid-svg-icons/faLifeRing';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';

/** `getCount` takes the home summary. A tile without a count shows its plain caption. */
export const HOME_TILES = [
  { id: 'cards', routeName: 'Cards', icon: faLayerGroup, accent: 'green' },
  {
    id: 'game',
    routeName: 'GameSetup',
    icon: faArrowsSpin,
    accent: 'coral',
    getCount: summary => summary.roundCount || null,
  },
  {
    id: 'sort',
    routeName: 'SortTopics',
    icon: faTableColumns,
    accent: 'violet',
    getCount: summary => summary.selfAssessment?.leftHabitIds.length,
  },
  {
    id: 'connect',
    routeName: 'Maps',
    icon: faCircleNodes,
    accent: 'cyan',
    getCount: summary => summary.mapCount || null,
  },
  {
    id: 'notes',
    routeName: 'Notes',
    icon: faPenToSquare,
    accent: 'amber',
    getCount: summary => summary.noteCount || null,
  },
  { id: 'ideas', routeName: 'Ideas', icon: faLightbulb, accent: 'rose' },
  { id: 'shop', routeName: 'Shop', icon: faBagShopping, accent: 'teal' },
  { id: 'support', routeName: 'Support', icon: faLifeRing, accent: 'blue' },
];
