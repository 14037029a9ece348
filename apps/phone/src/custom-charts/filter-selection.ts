import { type IdFilter, toggleFilterId } from "@homesum/domain/charts/filters.ts";
import { useState } from "react";

export type FilterSheetProps = { initialIds: IdFilter; onChange: (ids: IdFilter) => void };

/** In both functions, a null `id` is the "all" option. */
type FilterSelection = {
  isSelected: (id: string | null) => boolean;
  toggleId: (id: string | null) => void;
};

/** Keeps its own copy of the filter, because a presented sheet never receives new props. */
export function useFilterSelection({ initialIds, onChange }: FilterSheetProps): FilterSelection {
  const [ids, setIds] = useState(initialIds);
  return {
    isSelected: (id) => (id === null ? ids === null : (ids?.includes(id) ?? false)),
    toggleId(id) {
      const nextIds = id === null ? null : toggleFilterId(ids, id);
      setIds(nextIds);
      onChange(nextIds);
    },
  };
}
