import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { SkeletonRows } from "@homesum/components/feedback/skeleton.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "./failure-words.ts";
import { useRefresh } from "./refresh.ts";

type PendingProps = { reading: { error: Error | null }; skeleton?: ReactNode };

/** Stands in for data that is not there: a skeleton while it loads, or why it failed. */
export function Pending({ reading, skeleton = <SkeletonRows /> }: PendingProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  if (!reading.error) {
    return (
      <>
        {skeleton}
        <SlowSpinner />
      </>
    );
  }
  return (
    <BlankState
      icon={CloudSlashIcon}
      title={t("notLoaded")}
      message={describeFailure(reading.error)}
      action={{ label: t("retry"), onPress: refresh }}
    />
  );
}

type LoadedProps<Data> = PendingProps & {
  reading: { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Data that is at hand shows even when its refresh has failed. */
export function Loaded<Data>({ children, ...pending }: LoadedProps<Data>): ReactNode {
  const { data } = pending.reading;
  return data === undefined ? <Pending {...pending} /> : children(data);
}
