import { recheckPurchasesJob } from "./features/billing/recheck.ts";
import { dailyJob } from "./features/catch-up/daily-job.ts";
import { refreshRatesJob } from "./features/rates/hourly-feeds.ts";
import { revokeAppleTokensJob } from "./features/sign-in/apple-revocation.ts";
import { forgetOldCodesJob } from "./features/sign-in/email-codes.ts";
import { forgetDeletedJob } from "./features/transactions/deletion.ts";
import type { Job } from "./services/job-queue.ts";

export const jobs: readonly Job[] = [
  refreshRatesJob,
  dailyJob,
  forgetOldCodesJob,
  revokeAppleTokensJob,
  recheckPurchasesJob,
  forgetDeletedJob,
];
