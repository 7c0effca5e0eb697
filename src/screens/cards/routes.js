import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { CardDetailScreen } from './CardDetailScreen';
import { CardsScreen } from './CardsScreen';

export const cardsRoutes = [
  { name: 'Cards', getComponent: () => CardsScreen },
  { name: 'CardDetail', getComponent: () => CardDetailScreen, options: NO_BACK_SWIPE },
];
