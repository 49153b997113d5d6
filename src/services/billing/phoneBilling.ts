import { billingModule } from '../../../modules/billing';
import { storeBilling } from './phone/storeBilling';

export const phoneBilling = storeBilling(billingModule);
