import { OfferSwapScreen } from './OfferSwapScreen';
import { PickOfferShiftScreen } from './PickOfferShiftScreen';
import { PickTradeShiftScreen } from './PickTradeShiftScreen';
import { SwapDetailScreen } from './SwapDetailScreen';

export const SWAP_ROUTES = {
  OfferSwap: OfferSwapScreen,
  PickOfferShift: PickOfferShiftScreen,
  PickTradeShift: PickTradeShiftScreen,
  SwapDetail: SwapDetailScreen,
};
