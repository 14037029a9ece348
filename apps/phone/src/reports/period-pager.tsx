import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type PeriodPagerProps = {
  title: string;
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
};

export function PeriodPager({
  title,
  pageIndex,
  pageCount,
  onChange,
}: PeriodPagerProps): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <Row gap={0} style={{ margin: -8 }}>
      <IconAction
        icon={CaretLeftIcon}
        label={t("previousPage")}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Words variant="control" align="center" style={{ flex: 1 }}>
        {title}
      </Words>
      <IconAction
        icon={CaretRightIcon}
        label={t("nextPage")}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}
