import { SwapNotices } from './SwapParts';
import { UpcomingShiftList } from './UpcomingShiftList';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';

export function PickOfferShiftScreen({ navigation }) {
  return (
    <Screen title="Offer a shift" isScrollable={false}>
      <UpcomingShiftList
        header={
          <>
            <SwapNotices />
            <AppText color="secondary">Which shift do you want someone else to work?</AppText>
          </>
        }
        onSelect={({ shift }) =>
          navigation.navigate('OfferSwap', { shiftId: shift.id, date: shift.date })
        }
      />
    </Screen>
  );
}
