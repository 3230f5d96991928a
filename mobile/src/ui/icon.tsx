import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDirection } from "../i18n/use-direction.ts";
import { RADIUS, useColors, type Colors, type Tone } from "./theme.ts";

export type IconName = IoniconsIconName;

const POINTS_SIDEWAYS = /^(arrow|chevron)-(back|forward)|^log-/;

interface IconProps {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

export function Icon({ name, color = "neutral", size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useDirection() === "rtl" && POINTS_SIDEWAYS.test(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface BadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a soft disc. */
export function IconBadge({ name, tone = "accent", size = 44 }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View style={[styles.badge, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: { borderRadius: RADIUS.round, alignItems: "center", justifyContent: "center" },
});
