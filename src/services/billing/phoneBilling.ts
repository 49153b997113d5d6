import { billingModule } from '../../../modules/billing';
import { storeBilling } from './storeBilling';

export const phoneBilling = storeBilling(billingModule);
