import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';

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
];
