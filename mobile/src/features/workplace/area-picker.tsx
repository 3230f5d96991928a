import { AREA_RADIUS_M } from "@staff-clock/core/api/workplaces";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AreaMapProps } from "../../device/device.ts";
import { useServices } from "../../services-context.ts";
import { Announcement } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Column } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { RADIUS, useColors } from "../../ui/theme.ts";

export function AreaPicker({ pin, onMovePin }: Pick<AreaMapProps, "pin" | "onMovePin">): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { location, AreaMap } = useServices().device;
  const fix = useMutation({
    mutationFn: location.findCurrentPoint,
    onSuccess(found) {
      if (typeof found === "object") onMovePin(found);
    },
  });
  return (
    <Column gap="s">
      <View style={styles.map}>
        <AreaMap
          pin={pin}
          radiusM={AREA_RADIUS_M}
          color={accent}
          label={t("workplace.map")}
          onMovePin={onMovePin}
        />
      </View>
      <Text variant="caption">{t("workplace.mapHint", { metres: AREA_RADIUS_M })}</Text>
      <Button
        look="secondary"
        icon="locate"
        label={t("workplace.useLocation")}
        busy={fix.isPending}
        onPress={fix.mutate}
      />
      {typeof fix.data === "string" && (
        <Announcement tone="attention" title={t(`workplace.noFix.${fix.data}`)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: RADIUS.card, overflow: "hidden" },
});
