export const TODAY = "2027-01-07";
export const YESTERDAY = "2027-01-06";
