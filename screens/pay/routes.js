import { HolidayFormScreen } from './holidays/HolidayFormScreen';
import { HolidaysScreen } from './holidays/HolidaysScreen';
import { PayPeriodSettingsScreen } from './payslips/PayPeriodSettingsScreen';
import { PayslipCheckScreen } from './payslips/PayslipCheckScreen';
import { PayslipFormScreen } from './payslips/PayslipFormScreen';
import { RateFormScreen } from './rates/RateFormScreen';
import { RatesScreen } from './rates/RatesScreen';

export const PAY_ROUTES = {
  Rates: RatesScreen,
  RateForm: RateFormScreen,
  Holidays: HolidaysScreen,
  HolidayForm: HolidayFormScreen,
  PayPeriodSettings: PayPeriodSettingsScreen,
  PayslipCheck: PayslipCheckScreen,
  PayslipForm: PayslipFormScreen,
};
