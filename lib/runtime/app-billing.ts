import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { BillingService } from '@/lib/billing/billing-service';
import { createLocalBilling } from '@/lib/billing/local-billing';
import { createStoreBilling } from '@/lib/billing/store-billing';
import { deviceClock } from '@/lib/clock/device-clock';
import { storeBillingModule } from '@/modules/store-billing';

import { runtime } from './app-runtime';

const productId = String(Constants.expoConfig?.extra?.premiumProductId);

/** The kind of build decides, and nothing else: a release on a phone cannot give premium away. */
export const billing: BillingService =
  __DEV__ || Platform.OS === 'web'
    ? createLocalBilling(deviceClock, () => runtime.core.repository.current().premium.isActive)
    : createStoreBilling(storeBillingModule, productId, deviceClock);
