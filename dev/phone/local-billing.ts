import type {
  BillingPlan,
  BillingService,
  Entitlement,
} from "@homesum/phone/src/platform/billing-service.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { addMonths } from "date-fns/addMonths";
import { randomUUID } from "expo-crypto";

/**
 * "cancel" makes `purchase` resolve to null, "fail" makes `purchase` and `restore` reject, and
 * "no-plans" makes `getPlans` reject.
 */
const MODE_KEY = "stand-in.billing.mode";
/** The store account's receipt, which `restore` returns. */
const ACCOUNT_RECEIPT_KEY = "stand-in.billing.account-receipt";
/** This device's receipt, which `getEntitlement` returns until it expires. */
const DEVICE_RECEIPT_KEY = "stand-in.billing.device-receipt";

const PLANS: BillingPlan[] = [
  { id: "monthly", period: "monthly", localizedPrice: "$3.99" },
  { id: "yearly", period: "yearly", localizedPrice: "$29.99" },
];

export const localBilling: BillingService = {
  async getPlans() {
    await throwIfModeIs("no-plans");
    return PLANS;
  },

  async purchase(planId) {
    await throwIfModeIs("fail");
    if ((await AsyncStorage.getItem(MODE_KEY)) === "cancel") return null;
    const expiresAt = addMonths(Date.now(), planId === "yearly" ? 12 : 1);
    return storeReceipt(JSON.stringify({ localPurchaseId: randomUUID(), planId, expiresAt }));
  },

  async restore() {
    await throwIfModeIs("fail");
    const receipt = await AsyncStorage.getItem(ACCOUNT_RECEIPT_KEY);
    return receipt ? storeReceipt(receipt) : null;
  },

  async getEntitlement() {
    const receipt = await AsyncStorage.getItem(DEVICE_RECEIPT_KEY);
    const isActive = receipt !== null && Date.parse(JSON.parse(receipt).expiresAt) > Date.now();
    return isActive ? { receipt } : null;
  },
};

async function throwIfModeIs(mode: string): Promise<void> {
  if ((await AsyncStorage.getItem(MODE_KEY)) === mode) throw new Error(`${MODE_KEY} is "${mode}".`);
}

async function storeReceipt(receipt: string): Promise<Entitlement> {
  await AsyncStorage.setItem(ACCOUNT_RECEIPT_KEY, receipt);
  await AsyncStorage.setItem(DEVICE_RECEIPT_KEY, receipt);
  return { receipt };
}
