import { ShopScreen } from './ShopScreen';

export const shopRoutes = [{ name: 'Shop', getComponent: () => ShopScreen }];
