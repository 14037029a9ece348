import { getExportRequest } from "@homesum/api-client/export.ts";
import { useProfile } from "@homesum/api-client/profile.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { EXPORT_MEDIA_TYPES, type ExportFormat } from "@homesum/domain/export/schemas.ts";
import type { Icon } from "phosphor-react-native";
import { DatabaseIcon } from "phosphor-react-native/src/icons/Database";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../platform/services.ts";
import { useToday } from "../platform/today.ts";
import { useSession } from "../session/session.ts";
import { SettingRow } from "./setting-row.tsx";

const EXPORT_OPTIONS: { format: ExportFormat; icon: Icon }[] = [
  { format: "json", icon: DatabaseIcon },
  { format: "csv", icon: TableIcon },
];

export function ExportCard(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "export" });
  const { api, fileShare } = useServices();
  const session = useSession((state) => state.current);
  const refetchProfile = useProfile().refetch;
  const today = useToday();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat>();

  // Sign-out unmounts the card. An active download must not write its file after that.
  const download = useRef<AbortController>(null);
  useEffect(() => () => download.current?.abort(), []);

  async function shareExport(format: ExportFormat): Promise<void> {
    if (!session || pendingFormat) return;
    const file = {
      ...getExportRequest(api, session.token, format),
      name: `homesum-${today}.${format}`,
      mimeType: EXPORT_MEDIA_TYPES[format],
    };
    download.current = new AbortController();
    const { signal } = download.current;
    setPendingFormat(format);
    try {
      await fileShare.shareRemoteFile(file, signal);
    } catch {
      if (signal.aborted) return;
      showToast(t("failed"));
      // The download bypasses the API client, so only a request of its own can detect a 401.
      void refetchProfile();
    }
    setPendingFormat(undefined);
  }

  return (
    <RowsCard>
      {EXPORT_OPTIONS.map(({ format, icon }) => (
        <SettingRow
          key={format}
          icon={icon}
          trailingIcon={ExportIcon}
          title={t(`${format}.title`)}
          subtitle={t(`${format}.subtitle`)}
          isPending={format === pendingFormat}
          onPress={() => shareExport(format)}
        />
      ))}
    </RowsCard>
  );
}
