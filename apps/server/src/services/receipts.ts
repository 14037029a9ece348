export type Purchase = {
  /** Unique across stores, and the same through every renewal. */
  id: string;
  planId: string;
  /** After a refund, the moment of the refund. */
  expiresAt: Date;
};

export type ReceiptVerifier = {
  /**
   * How the purchase stands with the store now, however old the receipt. Null if the store does
   * not know it. Throws if the store cannot be asked.
   */
  verify: (receipt: string) => Promise<Purchase | null>;
};
