import type { AreaMapProps } from "@staff-clock/mobile/device/device.ts";
import type { PointerEvent, ReactNode } from "react";
import { DEMO_CAFE } from "../demo/cafe.ts";

const METRES_PER_PIXEL = 2;
const PIXELS_PER_DEGREE = 111_000 / METRES_PER_PIXEL;
const STREETS = [20, 110].map(
  (angle) => `repeating-linear-gradient(${angle}deg, #8882 0 48px, #0000 48px 54px)`,
);

/** A grid of streets around the demo café, since map tiles would need the internet. */
export function SketchMap({ pin, radiusM, color, label, onMovePin }: AreaMapProps): ReactNode {
  function movePin({ buttons, clientX, clientY, currentTarget }: PointerEvent): void {
    if (buttons === 0) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onMovePin({
      lat: DEMO_CAFE.lat - (clientY - top - height / 2) / PIXELS_PER_DEGREE,
      lng: DEMO_CAFE.lng + (clientX - left - width / 2) / PIXELS_PER_DEGREE,
    });
  }

  const centre = pin && {
    cx: (pin.lng - DEMO_CAFE.lng) * PIXELS_PER_DEGREE,
    cy: (DEMO_CAFE.lat - pin.lat) * PIXELS_PER_DEGREE,
  };
  return (
    <svg
      role="img"
      aria-label={label}
      width="100%"
      height="100%"
      style={{ background: STREETS.join() }}
      onPointerDown={movePin}
      onPointerMove={movePin}
    >
      {centre && (
        <svg x="50%" y="50%" overflow="visible" fill={color} stroke={color}>
          <circle {...centre} r={radiusM / METRES_PER_PIXEL} fillOpacity={0.15} />
          <circle {...centre} r={7} />
        </svg>
      )}
    </svg>
  );
}
