export const CHART_TYPES = ["line", "bar", "pie"] as const;
